import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/ButtonRow';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layoutStyles';
import { SpringPressable } from '../../components/SpringPressable';
import { spacing } from '../../constants/theme';
import { useStores } from '../../hooks/useStores';
import type { IconName } from '../../types/iconName';
import { describeCrosshair } from '../../utils/describeCrosshair';
import { formatLatency } from '../../utils/format';

export function EditorLinks(): ReactNode {
  const { settings, dns } = useStores();
  const crosshair = useStore(settings.state, state => state.crosshair);
  const { name, lastLatencyMs } = useStore(dns.state, state => state.selectedProfile);
  return (
    <ButtonRow minButtonWidth={150}>
      <EditorLink
        route="Crosshair"
        icon="crosshairs"
        title="Crosshair"
        detail={describeCrosshair(crosshair)}
      />
      <EditorLink
        route="Dns"
        icon="dns-outline"
        title="DNS"
        detail={lastLatencyMs === null ? name : `${name} · ${formatLatency(lastLatencyMs)}`}
      />
    </ButtonRow>
  );
}

interface EditorLinkProps {
  route: 'Crosshair' | 'Dns';
  icon: IconName;
  title: string;
  detail: string;
}

function EditorLink({ route, icon, title, detail }: EditorLinkProps): ReactNode {
  const navigation = useNavigation();
  return (
    <SpringPressable
      label={`${title}, ${detail}`}
      onPress={() => navigation.navigate(route)}
      style={[layout.card, styles.card]}
    >
      <View style={layout.row}>
        <Icon name={icon} color="accent" size={20} />
        <AppText variant="rowStrong" style={layout.fill}>
          {title}
        </AppText>
        <Icon name="chevron-right" color="textMuted" size={20} />
      </View>
      <AppText variant="caption" color="textMuted">
        {detail}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.tiny, paddingVertical: 12 },
});
