import { Linking } from 'react-native';
import { UserError } from '../../domain/common/UserError.js';

export function openExternalUrl(url) {
  return Linking.openURL(url).catch((error) => {
    throw new UserError(`Linking.openURL failed: ${error.message}`, 'No app on this phone opened this link.');
  });
}
