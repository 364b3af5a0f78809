import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { layout } from '../../components/layoutStyles';
import { Notice } from '../../components/Notice';
import { SectionLabel } from '../../components/SectionLabel';
import { StackScreen } from '../../components/StackScreen';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useStores } from '../../hooks/useStores';
import type { DnsProfile } from '../../types/dns';
import { compareWithNetwork, rankByLatency } from './latencyResults';
import { OptimizerSwitch } from './OptimizerSwitch';
import { ServerCard } from './ServerCard';
import { ServerFormSheet } from './ServerFormSheet';

export function DnsScreen(): ReactNode {
  const { dns } = useStores();
  const { profiles, selectedProfile, isTesting, pendingIds, networkLatencyMs } = useStore(
    dns.state,
  );
  const [formTarget, setFormTarget] = useState<DnsProfile | 'new' | null>(null);
  const ranking = rankByLatency(profiles);
  const fastest = isTesting ? undefined : ranking.at(0);
  return (
    <StackScreen
      title="DNS"
      headerAction={
        <Chip
          icon="timer-outline"
          label={isTesting ? 'Testing…' : 'Test'}
          isAccented={!isTesting}
          onPress={() => dns.testLatency()}
        />
      }
    >
      <ScrollView contentContainerStyle={useContentStyle('screen')}>
        <OptimizerSwitch />
        <SectionLabel title="Servers" />
        <View role="radiogroup" aria-label="Servers" style={layout.stack}>
          {profiles.map(profile => (
            <ServerCard
              key={profile.id}
              profile={profile}
              isSelected={profile.id === selectedProfile.id}
              isPending={pendingIds.includes(profile.id)}
              isFastest={profile.id === fastest?.id}
              slowestMs={ranking.at(-1)?.latencyMs ?? 0}
              onEdit={setFormTarget}
            />
          ))}
        </View>
        <Button
          label="Add custom server"
          icon="plus"
          variant="add"
          onPress={() => setFormTarget('new')}
        />
        {!isTesting && networkLatencyMs !== null && (
          <Notice icon="timer-outline" text={compareWithNetwork(fastest, networkLatencyMs)} />
        )}
        <AppText variant="detail" color="textSecondary">
          DNS speeds up loading and matchmaking, not in-match ping.
        </AppText>
        <AppText variant="caption" color="textMuted">
          While Net Optimizer is on, every app’s lookups go unencrypted to the chosen server. No
          other traffic does.
        </AppText>
      </ScrollView>
      {formTarget && (
        <ServerFormSheet
          profile={formTarget === 'new' ? undefined : formTarget}
          onClose={() => setFormTarget(null)}
        />
      )}
    </StackScreen>
  );
}
