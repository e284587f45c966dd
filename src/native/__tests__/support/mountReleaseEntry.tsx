import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { buildSource } from '../../../../test/support/buildSource';
import { installFakeApi } from '../../../../test/support/fakeApi';
import { buildAccount } from '../../../../test/support/renderApp';
import { tokenStore } from '../../tokenStore';

/** Runs index.js for a signed-in user, against an API that finds Kumo Ramen in every link. */
export async function mountReleaseEntry() {
  const account = buildAccount();
  const sources = [];
  const api = installFakeApi({
    'GET /account': account,
    'GET /sources': () => ({ sources: [...sources], nextCursor: null }),
    'POST /sources': ({ body }) => {
      sources.unshift(buildSource(body));
      return sources[0];
    },
  });
  await tokenStore.write(JSON.stringify({ token: 'token', userId: account.id }));

  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  return api;
}
