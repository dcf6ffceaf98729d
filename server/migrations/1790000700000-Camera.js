export class Camera1790000700000 {
  async up(queryRunner) {
    await queryRunner.query(`
      CREATE TABLE camera_scans (
        id uuid PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        created_at timestamptz NOT NULL,
        lines json NOT NULL
      );
      CREATE INDEX ON camera_scans (user_id, created_at)`);
  }

  async down(queryRunner) {
    await queryRunner.query('DROP TABLE camera_scans');
  }
}
