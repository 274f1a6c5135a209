-- Up Migration
CREATE TABLE reports (
  id uuid PRIMARY KEY,
  target_kind text NOT NULL,
  target_id text NOT NULL,
  type text NOT NULL,
  comment text NOT NULL,
  email text,
  content_version integer NOT NULL,
  install_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  resolved_at timestamptz
);

-- Down Migration
DROP TABLE reports;
