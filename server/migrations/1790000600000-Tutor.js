export class Tutor1790000600000 {
  async up(queryRunner) {
    await queryRunner.query(`
      CREATE TABLE conversations (
        id uuid PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        title text NOT NULL,
        about text,
        preview text NOT NULL DEFAULT '',
        revision integer NOT NULL DEFAULT 0,
        created_at timestamptz NOT NULL,
        updated_at timestamptz NOT NULL
      );
      CREATE INDEX ON conversations (user_id);

      CREATE TABLE messages (
        conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
        position integer NOT NULL,
        id uuid NOT NULL,
        role text NOT NULL,
        text text NOT NULL,
        status text NOT NULL,
        counted boolean NOT NULL DEFAULT false,
        created_at timestamptz NOT NULL,
        PRIMARY KEY (conversation_id, position),
        UNIQUE (conversation_id, id)
      );
    `);
  }

  async down(queryRunner) {
    await queryRunner.query('DROP TABLE messages, conversations');
  }
}
