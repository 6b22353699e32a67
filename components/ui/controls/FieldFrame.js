import { createContext, useContext, useEffect, useRef } from 'react';
import { get, useFormState } from 'react-hook-form';
import { Pressable } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../../theme/index.js';
import { Column, Row } from '../layout/Flex.js';
import { ErrorViewsContext } from './formErrors.js';
import { Icon } from './Icon.js';
import { SecondaryText, Text } from './Text.js';

const IsInFieldRowContext = createContext(false);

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

/** A row of fields that are too narrow for a message. The errors of fieldNames show below it, at its full width. */
export function FieldRow({ form, fieldNames, children }) {
  const { errors } = useFormState({ control: form.control });
  const messages = new Set(fieldNames.flatMap((fieldName) => get(errors, fieldName)?.message ?? []));

  return (
    <Column gap="xs">
      <Row align="stretch">
        <IsInFieldRowContext value={true}>{children}</IsInFieldRowContext>
      </Row>
      {[...messages].map((message) => (
        <FieldError key={message} message={message} />
      ))}
    </Column>
  );
}

/** The outlined box, inner label and error message of every form field. */
export function FieldFrame({ label, errorMessage, isFocused, trailing, fill, children, ...pressableProps }) {
  const styles = useStyles();
  const isInFieldRow = useContext(IsInFieldRowContext);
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
      {!isInFieldRow && <FieldError message={errorMessage} />}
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
