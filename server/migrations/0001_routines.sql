-- Door lists are sent as changes. These stamp whatever alters an entry with its transaction.
CREATE FUNCTION stamp_ticket() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.changed_in := pg_current_xact_id()::text::bigint;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER stamp_ticket BEFORE UPDATE OF status, qr_token, checked_in_by ON tickets
FOR EACH ROW EXECUTE FUNCTION stamp_ticket();
--> statement-breakpoint
CREATE FUNCTION stamp_removed_ticket() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO removed_tickets (ticket_id, event_id, changed_in)
  VALUES (OLD.id, OLD.event_id, pg_current_xact_id()::text::bigint)
  ON CONFLICT (ticket_id) DO UPDATE SET changed_in = excluded.changed_in;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER stamp_removed_ticket AFTER DELETE ON tickets
FOR EACH ROW EXECUTE FUNCTION stamp_removed_ticket();
--> statement-breakpoint
-- Its argument names the column that holds the person's id.
CREATE FUNCTION stamp_holder() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO holder_changes (user_id, changed_in)
  VALUES ((to_jsonb(NEW) ->> TG_ARGV[0])::uuid, pg_current_xact_id()::text::bigint)
  ON CONFLICT (user_id) DO UPDATE SET changed_in = excluded.changed_in;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER stamp_renamed_holder AFTER UPDATE OF first_name, last_name ON users
FOR EACH ROW WHEN (OLD.first_name <> NEW.first_name OR OLD.last_name <> NEW.last_name)
EXECUTE FUNCTION stamp_holder('id');
--> statement-breakpoint
CREATE TRIGGER stamp_card_holder AFTER INSERT OR UPDATE OF status, qr_token ON memberships
FOR EACH ROW WHEN (NEW.status <> 'pending_payment')
EXECUTE FUNCTION stamp_holder('user_id');
