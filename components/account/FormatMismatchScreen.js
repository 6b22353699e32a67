import { useDispatch } from 'react-redux';
import { FORMAT_VERSION } from '../../domain/common/dataFormat.js';
import { signOut } from '../../store/authSlice.js';
import { Button, CenteredScreen, EmptyState } from '../ui/index.js';

const OUTDATED_APP_CONTENT = {
  icon: 'download',
  title: 'Update Tilecase to continue',
  message:
    'Your company has moved to a newer version. Install it the way you installed this one. Everything you saved is safe.',
};

const OUTDATED_DATA_CONTENT = {
  icon: 'clock',
  title: 'Your company’s upgrade isn’t finished',
  message:
    'This version of Tilecase opens once your administrator has upgraded the company’s data. Everything you saved is safe.',
};

/** Replaces the app while the stored data has another formatVersion than this release. */
export function FormatMismatchScreen({ formatVersion, isChecking, onCheck }) {
  const dispatch = useDispatch();

  return (
    <CenteredScreen>
      <EmptyState
        {...(formatVersion > FORMAT_VERSION ? OUTDATED_APP_CONTENT : OUTDATED_DATA_CONTENT)}
        action={{ label: 'Check again', icon: 'refresh-cw', isLoading: isChecking, onPress: () => onCheck() }}
      />
      <Button label="Sign out" variant="text" onPress={() => dispatch(signOut())} />
    </CenteredScreen>
  );
}
