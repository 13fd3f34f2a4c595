import { parseArgs } from 'node:util';
import { simulate } from './simulate';

const { values } = parseArgs({
  options: {
    from: { type: 'string', default: '1' },
    count: { type: 'string', default: '100' },
    replay: { type: 'string' },
  },
});

const first = Number(values.replay ?? values.from);
const count = values.replay ? 1 : Number(values.count);
const totals: Record<string, number> = { seeds: count, failed: 0 };
const add = (name: string, amount: number) => (totals[name] = (totals[name] ?? 0) + amount);

for (let seed = first; seed < first + count; seed++) {
  try {
    const counts = await simulate(seed, values.replay ? console.log : undefined);
    for (const [name, amount] of Object.entries(counts)) add(name, amount);
  } catch (error) {
    add('failed', 1);
    console.log(`Seed ${seed} failed:`, values.replay ? error : String(error).split('\n')[0]);
  }
}
console.log(totals);
process.exit(totals.failed ? 1 : 0);
