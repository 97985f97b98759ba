import type { ProductionProcess } from './productionProcess.ts';

/** Returns each sample's value by its name and labels, as in `name{label="value"}`. */
export async function scrapeMetrics({
  metricsPort,
}: ProductionProcess): Promise<Record<string, number>> {
  const response = await fetch(`http://127.0.0.1:${metricsPort}/metrics`);
  const samples = (await response.text()).matchAll(/^([^#\n].*) (\S+)$/gm);
  return Object.fromEntries(samples.map(([, series, value]) => [series, Number(value)]));
}
