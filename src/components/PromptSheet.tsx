import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import type { IconName } from '../types/iconName';
import { AppText } from './AppText';
import { IconBadge, type IconBadgeTone } from './IconBadge';
import { Sheet } from './Sheet';
import { useScreenLayout } from '../hooks/useScreenLayout';

interface PromptSheetProps extends PropsWithChildren {
  icon: IconName;
  tone?: IconBadgeTone;
  title: string;
  text: string;
  onClose: () => void;
}

/** A sheet that asks one question. `children` are its answers. */
export function PromptSheet({
  icon,
  tone,
  title,
  text,
  onClose,
  children,
}: PromptSheetProps): ReactNode {
  const { isLandscape } = useScreenLayout();
  return (
    <Sheet label={title} onClose={onClose}>
      {!isLandscape && <IconBadge icon={icon} tone={tone} />}
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText variant="body" color="textSecondary" isCentered style={styles.text}>
        {text}
      </AppText>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { marginBottom: spacing.medium },
});
