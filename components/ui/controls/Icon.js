import Feather from '@expo/vector-icons/Feather';
import { useTheme } from '../../../theme/index.js';

export function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
