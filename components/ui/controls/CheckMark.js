import { View } from 'react-native';
import { createThemedStyles, radii } from '../../../theme/index.js';
import { Icon } from './Icon.js';

/** The box of a checkbox. The enclosing control carries the role and the checked state. */
export function CheckMark({ isChecked }) {
  const styles = useStyles();

  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    width: 24,
    height: 24,
    borderRadius: radii.sm,
    borderWidth: 2,
    borderColor: colors.secondaryText,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
}));
