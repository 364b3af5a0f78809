import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { MasterSwitch } from '../../components/MasterSwitch';
import { Notice } from '../../components/Notice';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { OTHER_VPN_MESSAGE, VPN_STOP_MESSAGES } from '../../constants/vpnMessages';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useStores } from '../../hooks/useStores';
import { formatCount } from '../../utils/format';

const LOOKUP_COUNT_POLL_MS = 2000;

export function OptimizerSwitch(): ReactNode {
  const { vpn, permissions } = useStores();
  const { status, serverName, lookupCount, stopReason, isOtherVpnActive, privateDnsHost } =
    useStore(vpn.state);
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (isVisible) {
      vpn.refreshState();
      vpn.refreshConflicts();
    }
  }, [isVisible, vpn]);

  useEffect(() => {
    if (!isVisible || status !== 'on') {
      return undefined;
    }
    const timer = setInterval(() => vpn.refreshState(), LOOKUP_COUNT_POLL_MS);
    return () => clearInterval(timer);
  }, [isVisible, status, vpn]);

  const descriptions = {
    off: 'Off · using your network’s DNS',
    starting: 'Connecting…',
    on: `On · ${serverName} · ${formatCount(lookupCount, 'lookup')}`,
  };
  const stopMessage = stopReason && VPN_STOP_MESSAGES[stopReason];
  return (
    <>
      <MasterSwitch
        icon="dns-outline"
        label="Net Optimizer"
        description={descriptions[status]}
        isOn={status !== 'off'}
        onChange={isOn => vpn.switchTunnel(isOn, 'app', null)}
      />
      {privateDnsHost !== null && (
        <Notice
          text={ERROR_MESSAGES.PRIVATE_DNS_STRICT}
          action={{ label: 'Settings', onPress: () => permissions.openSettings('network') }}
        />
      )}
      {isOtherVpnActive && <Notice text={`${OTHER_VPN_MESSAGE} Quickslot leaves it connected.`} />}
      {stopMessage && <Notice text={stopMessage} />}
    </>
  );
}
