import { getSkyName } from '../../utils/runText';
import { Skyline } from '../art/Skyline';

export function RunCover({ run, ...skylineProps }) {
  return (
    <Skyline
      skyName={getSkyName(run.localTime)}
      seed={run.id}
      cityId={run.cityId}
      {...skylineProps}
    />
  );
}
