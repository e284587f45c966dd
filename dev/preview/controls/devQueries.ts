import { useQuery } from '@tanstack/react-query';
import axios from 'axios';

/** The responses of server/dev/devRoutes.ts. */
interface DevResponses {
  '/dev/logins': { password: string; logins: { email: string; description: string }[] };
  '/dev/samples': {
    links: { label: string; url: string }[];
    screenshots: { id: string; label: string; path: string }[];
  };
  '/dev/last-code': { email: string | null; code: string | null };
}

export function useDevRoute<Path extends keyof DevResponses>(
  path: Path,
  refetchInterval?: number,
): DevResponses[Path] | undefined {
  const queryFn = async () => (await axios.get<DevResponses[Path]>(path)).data;
  return useQuery({ queryKey: [path], queryFn, refetchInterval }).data;
}
