import { Linking } from 'react-native';
import { UserError } from '../../domain/common/UserError.js';

export async function openExternalUrl(url) {
  try {
    await Linking.openURL(url);
  } catch (error) {
    throw new UserError(`Linking.openURL failed: ${error.message}`, 'No app on this phone opened this link.');
  }
}
