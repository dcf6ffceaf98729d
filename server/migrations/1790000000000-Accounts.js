export class Accounts1790000000000 {
  async up(queryRunner) {
    await queryRunner.query(`
      CREATE TABLE users (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        phone text UNIQUE,
        email text UNIQUE,
        display_name text NOT NULL DEFAULT 'Learner',
        photo_url text,
        level text NOT NULL DEFAULT 'beginner',
        daily_new_goal integer NOT NULL DEFAULT 10,
        invite_code text NOT NULL UNIQUE,
        onboarded boolean NOT NULL DEFAULT false,
        created_at timestamptz NOT NULL
      );

      CREATE TABLE sessions (
        id uuid PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        generation integer NOT NULL,
        received_at timestamptz,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX ON sessions (user_id);
      CREATE INDEX ON sessions (expires_at);

      CREATE TABLE sign_in_codes (
        identifier_hash text NOT NULL,
        address_hash text NOT NULL,
        code_hash text NOT NULL,
        expires_at timestamptz NOT NULL,
        PRIMARY KEY (identifier_hash, address_hash)
      );

      CREATE TABLE rate_limits (
        key text PRIMARY KEY,
        user_id uuid REFERENCES users ON DELETE CASCADE,
        count integer NOT NULL,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX ON rate_limits (user_id);
      CREATE INDEX ON rate_limits (expires_at);

      CREATE TABLE used_trials (identifier_hash text PRIMARY KEY);

      CREATE TABLE entitlements (
        user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
        trial_ends_at timestamptz NOT NULL,
        open_entries jsonb NOT NULL DEFAULT '[]',
        entries_fixed_for timestamptz
      );

      CREATE TABLE subscriptions (
        id text PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        receipt text NOT NULL,
        plan text NOT NULL,
        paid_until timestamptz NOT NULL,
        will_renew boolean NOT NULL,
        refunded boolean NOT NULL,
        trial_credit_ms integer NOT NULL,
        checked_at timestamptz NOT NULL
      );
      CREATE INDEX ON subscriptions (user_id);
    `);
  }

  async down(queryRunner) {
    await queryRunner.query(`
      DROP TABLE subscriptions, entitlements, used_trials, rate_limits,
        sign_in_codes, sessions, users
    `);
  }
}
