import type { VpnStopReason } from '../types/vpn';

/** Explains each stop that the player did not ask for. */
export const VPN_STOP_MESSAGES: Partial<Record<VpnStopReason, string>> = {
  revoked: 'Net Optimizer turned off because Android or another VPN took over.',
  serverUnreachable: 'Net Optimizer turned off because the server stopped answering.',
  failed: 'Net Optimizer stopped unexpectedly. Your network’s own DNS is back in use.',
};

export const OTHER_VPN_MESSAGE = 'Another VPN is connected, and Android allows only one at a time.';
