import type { LocalDate } from '@meal-logging/domain';
import { parseRewardId, type Reward } from '@meal-logging/domain/pet';
import { and, eq, gte, sql } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { recordsTable } from '../../database/schema';

export class RewardRepository {
  /** These change once a day, and each save lists them again. */
  private earlierRewards = { ids: '', rewards: [] as Reward[] };

  constructor(
    private readonly database: Database,
    private readonly userId: string,
  ) {}

  /**
   * Returns every reward. Those that ended before `recentStartDate` are built from their ids, which come from the
   * primary key index in one row, because reading years of records would touch most pages of the database.
   * A reward is never deleted, so no id belongs to a tombstone.
   */
  list(recentStartDate: LocalDate): Promise<Reward[]> {
    const { userId, type, id, localDate, data } = recordsTable;
    const isReward = and(eq(userId, this.userId), eq(type, 'reward'));
    return this.database.read(async (queries) => {
      const [earlierRow] = await queries
        .select({ ids: sql<string | null>`group_concat(${id})` })
        .from(recordsTable)
        .where(and(isReward, sql`substr(${id}, instr(${id}, ':') + 1) < ${recentStartDate}`));
      const recentRows = await queries
        .select({ data })
        .from(recordsTable)
        .where(and(isReward, gte(localDate, recentStartDate)));
      return this.parseEarlierRewards(earlierRow?.ids ?? '').concat(
        recentRows.map((row) => row.data as Reward),
      );
    });
  }

  private parseEarlierRewards(ids: string): Reward[] {
    if (ids !== this.earlierRewards.ids) {
      this.earlierRewards = { ids, rewards: ids === '' ? [] : ids.split(',').map(parseRewardId) };
    }
    return this.earlierRewards.rewards;
  }
}
