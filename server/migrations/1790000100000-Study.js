const OWNED = `
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  revision bigint NOT NULL`;

// `WHERE column IS NOT NULL` restricts an index to queries on that column. With
// stale statistics PostgreSQL would otherwise serve primary key lookups from it,
// reading all of the user's rows each time.
export class Study1790000100000 {
  async up(queryRunner) {
    await queryRunner.query(`
      CREATE TABLE sync_accounts (
        ${OWNED},
        utc_offset_minutes integer NOT NULL,
        PRIMARY KEY (user_id)
      );

      CREATE TABLE stars (
        ${OWNED},
        entry_id bigint NOT NULL,
        created_at timestamptz NOT NULL,
        updated_at timestamptz NOT NULL,
        deleted boolean NOT NULL,
        word json,
        PRIMARY KEY (user_id, entry_id)
      );
      CREATE INDEX ON stars (user_id, revision) WHERE revision IS NOT NULL;

      CREATE TABLE cards (
        ${OWNED},
        entry_id bigint NOT NULL,
        state text NOT NULL,
        ease double precision NOT NULL,
        interval_days double precision NOT NULL,
        due timestamptz NOT NULL,
        reps integer NOT NULL,
        lapses integer NOT NULL,
        suspended boolean NOT NULL,
        updated_at timestamptz NOT NULL,
        deleted boolean NOT NULL,
        word json,
        PRIMARY KEY (user_id, entry_id)
      );
      CREATE INDEX ON cards (user_id, revision) WHERE revision IS NOT NULL;
      CREATE INDEX ON cards (user_id, interval_days) WHERE NOT deleted;

      CREATE TABLE review_logs (
        ${OWNED},
        id text NOT NULL,
        entry_id bigint NOT NULL,
        grade text NOT NULL,
        at timestamptz NOT NULL,
        elapsed_ms bigint NOT NULL,
        local_date date NOT NULL,
        kind text NOT NULL,
        voids text,
        session_id text,
        mode text NOT NULL,
        was_new boolean NOT NULL,
        interval_before double precision,
        interval_after double precision,
        PRIMARY KEY (user_id, id)
      );
      CREATE INDEX ON review_logs (user_id, revision) WHERE revision IS NOT NULL;
      CREATE INDEX ON review_logs (user_id, local_date) WHERE local_date IS NOT NULL;

      CREATE TABLE study_days (
        ${OWNED},
        date date NOT NULL,
        new_count integer NOT NULL,
        review_count integer NOT NULL,
        correct_rate double precision NOT NULL,
        PRIMARY KEY (user_id, date)
      );
      CREATE INDEX ON study_days (user_id, revision) WHERE revision IS NOT NULL;
    `);
  }

  async down(queryRunner) {
    await queryRunner.query(
      'DROP TABLE study_days, review_logs, cards, stars, sync_accounts',
    );
  }
}
