export class People1790000800000 {
  async up(queryRunner) {
    await queryRunner.query(`
      CREATE TABLE photos (
        user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
        id uuid NOT NULL UNIQUE,
        jpeg bytea NOT NULL
      );

      CREATE TABLE partnerships (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        user_a uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        user_b uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        created_at timestamptz NOT NULL,
        UNIQUE (user_a, user_b),
        CHECK (user_a < user_b)
      );
      CREATE INDEX ON partnerships (user_b);

      CREATE TABLE settings (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        name text NOT NULL,
        value jsonb NOT NULL,
        updated_at timestamptz NOT NULL,
        PRIMARY KEY (user_id, name)
      );
    `);
  }

  async down(queryRunner) {
    await queryRunner.query('DROP TABLE settings, partnerships, photos');
  }
}
