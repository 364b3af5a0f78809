import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Chip } from '../../components/Chip';
import { useSetting } from '../../hooks/useSetting';
import { useStores } from '../../hooks/useStores';

export function GameModeChip(): ReactNode {
  const navigation = useNavigation();
  const { sessions } = useStores();
  const [isEnabled] = useSetting('enabled');
  const hasSession = useStore(sessions.state, state => state.session !== null);
  const isOn = isEnabled || hasSession;
  return (
    <Chip
      icon={isOn ? 'lightning-bolt' : 'lightning-bolt-outline'}
      label={`Game Mode ${isOn ? 'On' : 'Off'}`}
      isAccented={isOn}
      onPress={() => navigation.navigate('Tabs', { screen: 'GameMode' })}
    />
  );
}
