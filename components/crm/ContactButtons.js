import { Platform } from 'react-native';
import { buildContactUrls } from '../../domain/crm/leads.js';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme/index.js';
import { Icon, Row, Text, Touchable, useToastAction } from '../ui/index.js';
import { openExternalUrl } from './openExternalUrl.js';

const CONTACT_METHODS = [
  { name: 'call', label: 'Call', icon: 'phone' },
  { name: 'whatsApp', label: 'WhatsApp', icon: 'message-circle' },
  { name: 'email', label: 'Email', icon: 'mail' },
  { name: 'directions', label: 'Directions', icon: 'map-pin' },
];

/** Links to the phone's own apps. onCall runs once the dialer has opened. */
export function ContactButtons({ lead, onCall }) {
  const styles = useStyles();
  const urls = buildContactUrls(lead, Platform.OS);
  const contact = useToastAction(async (methodName) => {
    await openExternalUrl(urls[methodName]);
    if (methodName === 'call') onCall();
  });

  return (
    <Row>
      {CONTACT_METHODS.map(({ name, label, icon }) => (
        <Touchable
          key={name}
          aria-label={label}
          disabled={!urls[name]}
          onPress={() => contact.run(name)}
          style={[styles.button, !urls[name] && styles.disabled]}
        >
          <Icon name={icon} size={18} color="primary" />
          <Text
            variant="captionStrong"
            color="primary"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 56,
    paddingHorizontal: spacing.xs,
    gap: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.primaryTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { minWidth: MIN_TOUCH_SIZE, textAlign: 'center' },
  disabled: { opacity: 0.4 },
}));
