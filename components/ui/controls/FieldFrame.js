import { useContext, useEffect, useRef } from 'react';
import { Pressable } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../../theme/index.js';
import { Column, Row } from '../layout/Flex.js';
import { ErrorViewsContext } from './formErrors.js';
import { Icon } from './Icon.js';
import { SecondaryText, Text } from './Text.js';

export function FieldError({ message }) {
  const errorViews = useContext(ErrorViewsContext);
  const viewRef = useRef(null);

  useEffect(() => {
    const view = viewRef.current;
    if (message) errorViews?.add(view);
    return () => errorViews?.delete(view);
  }, [errorViews, message]);

  if (!message) return null;

  return (
    <Row ref={viewRef} role="alert" accessible aria-live="polite" gap="xs">
      <Icon name="alert-circle" size={14} color="error" />
      <Text variant="captionStrong" color="error" fill>
        {message}
      </Text>
    </Row>
  );
}

/** The outlined box, inner label and error message of every form field. */
export function FieldFrame({ label, errorMessage, isFocused, trailing, fill, children, ...pressableProps }) {
  const styles = useStyles();
  const getBoxStyle = ({ pressed }) => [
    styles.box,
    (isFocused || pressed) && styles.focused,
    Boolean(errorMessage) && styles.invalid,
  ];

  return (
    <Column gap="xs" fill={fill}>
      <Pressable style={getBoxStyle} {...pressableProps}>
        <Column fill style={styles.content}>
          <SecondaryText aria-hidden numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </SecondaryText>
          {children}
        </Column>
        {trailing}
      </Pressable>
      <FieldError message={errorMessage} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
  },
  content: { paddingVertical: spacing.sm },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
}));
