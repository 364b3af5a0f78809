import { DNS_TIMEOUT_MS } from '../../constants/limits';
import type { DnsProfile } from '../../types/dns';

interface LatencyResult {
  id: string;
  name: string;
  latencyMs: number;
}

/** The profiles that answered, fastest first. */
export function rankByLatency(profiles: DnsProfile[]): LatencyResult[] {
  return profiles
    .map(({ id, name, lastLatencyMs }) => ({
      id,
      name,
      latencyMs: lastLatencyMs ?? DNS_TIMEOUT_MS,
    }))
    .filter(result => result.latencyMs < DNS_TIMEOUT_MS)
    .sort((first, second) => first.latencyMs - second.latencyMs);
}

export function compareWithNetwork(
  fastest: LatencyResult | undefined,
  networkLatencyMs: number,
): string {
  const networkText = `Your network’s own DNS ${networkLatencyMs < DNS_TIMEOUT_MS ? `took ${networkLatencyMs} ms` : 'didn’t answer'}.`;
  if (!fastest) {
    return `${networkText} None of these servers answered, so this network may block them.`;
  }
  return fastest.latencyMs < networkLatencyMs
    ? `${networkText} ${fastest.name} is faster at ${fastest.latencyMs} ms.`
    : `${networkText} These servers are no faster here.`;
}
