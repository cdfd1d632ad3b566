import { Share } from 'react-native';

export function createLinks({ functionsUrl }) {
  return {
    appLinkUrl: `${functionsUrl}/openAppLink`,
    shareText: (message) => Share.share({ message }),
  };
}
