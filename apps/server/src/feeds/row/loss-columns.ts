import { LOSS_AMOUNTS, LOSS_COUNTS, type LossFigure } from '@landslide/domain';
import { columnsOf, type Column } from './column';

export type Losses = Record<LossFigure, number | null>;

const MEANINGS: Record<LossFigure, string> = {
  dead: 'People dead.',
  missing: 'People missing.',
  injured: 'People injured.',
  evacuated: 'People evacuated.',
  housesDestroyed: 'Houses destroyed.',
  housesDamaged: 'Houses damaged.',
  roadM: 'Road damaged or blocked, in metres.',
  hectares: 'Land lost or buried, in hectares.',
};

export function lossColumns<Source>(lossesOf: (source: Source) => Partial<Losses> | null): Column<Source>[] {
  const { integer, number } = columnsOf<Source>();
  return [
    ...LOSS_COUNTS.map((loss) => integer(loss, MEANINGS[loss], (source) => lossesOf(source)?.[loss])),
    ...LOSS_AMOUNTS.map((loss) => number(loss, MEANINGS[loss], (source) => lossesOf(source)?.[loss])),
  ];
}
