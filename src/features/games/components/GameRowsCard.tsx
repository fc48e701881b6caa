import { Fragment, type ComponentProps } from 'react';

import { Card, Divider } from '@/shared/components';

import { GameRow } from './GameRow';

type GameRowsCardProps<Game> = {
  games: Game[];
  /** Returns a row's `detail`. */
  describeGame?: (game: Game) => string | undefined;
};

export function GameRowsCard<Game extends ComponentProps<typeof GameRow>['game']>({
  games,
  describeGame,
}: GameRowsCardProps<Game>) {
  return (
    <Card padding="rows">
      {games.map((game, index) => (
        <Fragment key={game.id}>
          {index > 0 && <Divider />}
          <GameRow game={game} detail={describeGame?.(game)} />
        </Fragment>
      ))}
    </Card>
  );
}
