import { APP_SCHEME_PREFIX, parseAppLink } from '@porchlight/common/accounts';
import { getStateFromPath } from '@react-navigation/native';
import { Linking } from 'react-native';
import { getLastSpaceId } from '../store/spaces.js';
import { getRoutes } from './features/index.js';

const SPACE_PATH = 'spaces/:spaceId';

function mapRoutePaths(scope, pathPrefix = '') {
  return Object.fromEntries(getRoutes(scope).map(({ name, path }) => [name, pathPrefix + path]));
}

/** Puts the space's tabs beneath a linked screen of that space, so that Back leads to Space home. */
function insertSpaceTabs({ routes }) {
  const linkedRoute = routes.at(-1);
  const spaceId = linkedRoute.params?.spaceId;
  if (!spaceId || linkedRoute.name === 'Space') return { routes };
  return { routes: [routes[0], { name: 'Space', params: { spaceId } }, linkedRoute] };
}

/** Returns React Navigation's `linking` option. Without a link, a signed-in user starts in the last space used. */
export function createLinking(session) {
  const prefixes = [APP_SCHEME_PREFIX];
  if (!session) return { prefixes, config: { initialRouteName: 'Welcome', screens: mapRoutePaths('signedOut') } };

  return {
    prefixes,
    // EntryPrompts opens a sheet for these, which a navigation would close.
    filter: (url) => !parseAppLink(url),
    config: {
      initialRouteName: 'SpaceList',
      screens: {
        ...mapRoutePaths('user'),
        Space: { path: SPACE_PATH, screens: mapRoutePaths('tab') },
        ...mapRoutePaths('space', `${SPACE_PATH}/`),
      },
    },
    getInitialURL: async () => (await Linking.getInitialURL()) ?? APP_SCHEME_PREFIX,
    getStateFromPath(path, config) {
      const lastSpaceId = getLastSpaceId(session);
      return insertSpaceTabs(
        getStateFromPath(path, config) ??
          getStateFromPath(lastSpaceId ? `spaces/${lastSpaceId}/home` : 'spaces', config),
      );
    },
  };
}
