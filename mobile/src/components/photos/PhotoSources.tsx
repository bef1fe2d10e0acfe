import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import type { PhotoSource } from '../../lib/photos/photoFile';
import { hasCamera } from '../../lib/photos/pick';
import { ErrorText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Stack';
import type { PickerTrouble } from './usePicker';

interface Props {
  onPick: (source: PhotoSource) => void;
  /** For an empty field, where they hold the place of the photos. */
  large?: boolean;
}

/** The buttons for the camera, where there is one, and the library. */
export function PhotoSources({ onPick, large }: Props): ReactNode {
  const { t } = useLocale();
  const button = (source: PhotoSource): ReactNode => (
    <Button
      compact
      kind="outline"
      icon={source === 'camera' ? 'camera-outline' : 'images-outline'}
      label={t(`photos.${source}`)}
      style={large ? styles.well : styles.source}
      onPress={() => onPick(source)}
    />
  );
  return (
    <Columns>
      {hasCamera && button('camera')}
      {button('library')}
    </Columns>
  );
}

interface ProblemProps {
  trouble: PickerTrouble | undefined;
  problem?: string;
}

/** Why no photo came. A denied camera gets its link to the system's settings. */
export function PhotoProblem({ trouble, problem }: ProblemProps): ReactNode {
  const { t } = useLocale();
  if (trouble !== 'denied') {
    return <ErrorText>{trouble ? t('photos.pickFailed') : problem}</ErrorText>;
  }
  return (
    <>
      <ErrorText>{t('photos.cameraDenied')}</ErrorText>
      <Button kind="ink" label={t('photos.openSettings')} onPress={() => void openSettings()} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  source: { flexGrow: 1 },
  well: {
    flexGrow: 1,
    flexDirection: 'column',
    minHeight: 112,
    borderStyle: 'dashed',
    borderRadius: theme.radius.box,
    backgroundColor: theme.colors.surface,
  },
}));
