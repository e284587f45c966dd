import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import axios, { type AxiosInstance } from 'axios';
import type { Account, Source } from '../../src/api/schema';

/** The body of `POST /dev/users`. */
export interface UserOptions {
  state?: 'demo' | 'monthly' | 'limit' | 'new';
  email?: string;
  planTier?: Account['planTier'];
  planExpiresAt?: string;
  quotaUsed?: number;
  hasPassword?: boolean;
}

export interface TestUser {
  userId: string;
  email: string;
  token: string;
  /** Calls the server as this user, also while the phone is offline. */
  api: AxiosInstance;
}

interface ReceivedEmail {
  code: string | null;
  subject?: string;
  html?: string;
}

const ANALYSIS_TIMEOUT_MS = 60_000;

export function createServerClient(token?: string): AxiosInstance {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return axios.create({ baseURL: process.env.E2E_SERVER_URL, headers, proxy: false });
}

/** Creates a new user, by default with a monthly plan and no data. */
export async function createUser(options: UserOptions = {}): Promise<TestUser> {
  const { data } = await createServerClient().post('/dev/users', options);
  return { ...data, api: createServerClient(data.token) };
}

/** Waits until `email` has received a message, and returns the newest one. */
export async function getLastEmail(email: string): Promise<ReceivedEmail> {
  const fetchEmail = async () =>
    (await createServerClient().get<ReceivedEmail>('/dev/last-code', { params: { email } })).data;
  await expect.poll(fetchEmail).toHaveProperty('subject');
  return fetchEmail();
}

/** Adds a video link through the API and waits until its analysis has ended. */
export async function addAnalyzedLink({ api }: TestUser, url: string): Promise<Source> {
  const { data } = await api.post<Source>('/sources', { id: randomUUID(), url });
  const fetchSource = async () => (await api.get<Source>(`/sources/${data.id}`)).data;
  await expect
    .poll(async () => (await fetchSource()).status, { timeout: ANALYSIS_TIMEOUT_MS })
    .not.toMatch(/queued|processing/);
  return fetchSource();
}
