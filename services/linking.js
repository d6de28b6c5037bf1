import { Linking, Share } from 'react-native';

export const linking = {
  // No canOpenURL check: it is false for every scheme that the app's manifest does not list.
  openUrl: (url) => Linking.openURL(url),

  openSettings: () => Linking.openSettings(),

  // An email's subject is `title` on Android and `subject` on iOS.
  share: ({ title, message }) => Share.share({ title, message }, { subject: title }),
};
