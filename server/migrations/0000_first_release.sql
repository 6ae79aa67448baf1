CREATE SEQUENCE "public"."card_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1001 CACHE 1;--> statement-breakpoint
CREATE TABLE "apple_identities" (
	"subject" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "apple_nonces" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "apple_revocations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"refresh_token" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "apple_sign_ups" (
	"subject" text PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"email" text,
	"refresh_token" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "apple_sign_ups_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "consents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"granted" boolean NOT NULL,
	"notice_version" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "guess_counts" (
	"key" text PRIMARY KEY NOT NULL,
	"guesses" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mailed_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"slot" text NOT NULL,
	"purpose" text NOT NULL,
	"user_id" uuid,
	"registration_id" uuid,
	"code_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "mailed_codes_slot_unique" UNIQUE("slot")
);
--> statement-breakpoint
CREATE TABLE "registrations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"username" text NOT NULL,
	"password_hash" text NOT NULL,
	"first_name" text NOT NULL,
	"last_name" text NOT NULL,
	"language" text NOT NULL,
	"marketing_consent" boolean NOT NULL,
	"notice_version" integer NOT NULL,
	"privacy_consent_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"opens_office" boolean NOT NULL,
	"renews_with_use" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" integer GENERATED ALWAYS AS IDENTITY (sequence name "users_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"email" text COLLATE "C",
	"username" text NOT NULL,
	"password_hash" text,
	"has_password" boolean GENERATED ALWAYS AS (password_hash is not null) STORED NOT NULL,
	"first_name" text NOT NULL,
	"last_name" text NOT NULL,
	"last_name_key" text COLLATE "C" GENERATED ALWAYS AS (lower(translate(regexp_replace(normalize(last_name, NFD), '[\u0300-\u036f''’‘ʼ`´., -]', '', 'g'), 'łŁøØđĐı', 'llooddi')) || ' ' || lower(translate(regexp_replace(normalize(first_name, NFD), '[\u0300-\u036f''’‘ʼ`´., -]', '', 'g'), 'łŁøØđĐı', 'llooddi'))) STORED NOT NULL,
	"first_name_key" text COLLATE "C" GENERATED ALWAYS AS (lower(translate(regexp_replace(normalize(first_name, NFD), '[\u0300-\u036f''’‘ʼ`´., -]', '', 'g'), 'łŁøØđĐı', 'llooddi')) || ' ' || lower(translate(regexp_replace(normalize(last_name, NFD), '[\u0300-\u036f''’‘ʼ`´., -]', '', 'g'), 'łŁøØđĐı', 'llooddi'))) STORED NOT NULL,
	"phone" text,
	"birth_date" date,
	"city" text,
	"tax_code" text,
	"roles" text[] DEFAULT '{"supporter"}' NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"privacy_consent_at" timestamp (3) with time zone NOT NULL,
	"marketing_consent" boolean DEFAULT false NOT NULL,
	"notif_prefs" jsonb DEFAULT '{"events":true,"news":true,"community":true,"candidacy":true}'::jsonb NOT NULL,
	"followed_regions" text[],
	"usual_reminders" text[] DEFAULT '{"evening_before","two_hours"}' NOT NULL,
	"quiet_hours" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_seq_unique" UNIQUE("seq"),
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_username_unique" UNIQUE("username")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"action" text NOT NULL,
	"actor_id" uuid,
	"subject_id" uuid,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"candidacy_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"stored_name" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "candidacies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"election_type" text,
	"constituency" text DEFAULT '' NOT NULL,
	"motivation" text DEFAULT '' NOT NULL,
	"bio" text DEFAULT '' NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"reviewer_note" text,
	"submitted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "candidacy_steps" (
	"candidacy_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"status" text NOT NULL,
	"note" text,
	"reviewer_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "candidacy_steps_candidacy_id_number_pk" PRIMARY KEY("candidacy_id","number")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_user_id_blocked_id_pk" PRIMARY KEY("user_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "posting_times" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"times" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid,
	"author_id" uuid,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"reported_at" timestamp (3) with time zone,
	"title" text DEFAULT '' NOT NULL,
	"image_path" text,
	"image_ratio" real,
	"reply_count" integer DEFAULT 0 NOT NULL,
	"last_activity_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"target_id" uuid NOT NULL,
	"reporter_id" uuid,
	"reason" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_target_id_reporter_id_unique" UNIQUE("target_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "suspensions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"type_rank" integer GENERATED ALWAYS AS (case type when 'statute' then 3 when 'financial_statement' then 2 else 1 end) STORED NOT NULL,
	"title" text NOT NULL,
	"year" integer NOT NULL,
	"stored_name" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "holder_changes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"changed_in" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "removed_tickets" (
	"ticket_id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"changed_in" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "scans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"ticket_id" uuid,
	"card_holder_id" uuid,
	"method" text NOT NULL,
	"fingerprint" text NOT NULL,
	"result" text NOT NULL,
	"shown" text,
	"scanned_at" timestamp (3) with time zone NOT NULL,
	"scanned_by" uuid,
	"earlier_at" timestamp (3) with time zone,
	"earlier_by" uuid,
	"undone_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "event_sendings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"wording" jsonb NOT NULL,
	"before_edits" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	"send_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "told_changes" (
	"ticket_id" uuid PRIMARY KEY NOT NULL,
	"plan" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"type" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"venue" text NOT NULL,
	"city" text NOT NULL,
	"search_key" text GENERATED ALWAYS AS (lower(translate(regexp_replace(normalize(title || ' ' || city, NFD), '[\u0300-\u036f''’‘ʼ`´., -]', '', 'g'), 'łŁøØđĐı', 'llooddi'))) STORED NOT NULL,
	"region" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"capacity" integer,
	"seats_taken" integer DEFAULT 0 NOT NULL,
	"price_cents" integer DEFAULT 0 NOT NULL,
	"members_only" boolean DEFAULT false NOT NULL,
	"status" text DEFAULT 'published' NOT NULL,
	"cancel_reason" text,
	"moved_from" jsonb,
	"reminded_until" timestamp (3) with time zone DEFAULT 'epoch' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "events_within_capacity" CHECK ("events"."seats_taken" >= 0 and ("events"."capacity" is null or "events"."seats_taken" <= "events"."capacity")),
	CONSTRAINT "events_end_after_start" CHECK ("events"."ends_at" > "events"."starts_at")
);
--> statement-breakpoint
CREATE TABLE "membership_fees" (
	"year" integer PRIMARY KEY NOT NULL,
	"fee_cents" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"year" integer NOT NULL,
	"card_number" text NOT NULL,
	"status" text NOT NULL,
	"qr_token" text NOT NULL,
	"fee_cents" integer NOT NULL,
	"paid_at" timestamp (3) with time zone,
	CONSTRAINT "memberships_qr_token_unique" UNIQUE("qr_token"),
	CONSTRAINT "memberships_user_id_year_unique" UNIQUE("user_id","year"),
	CONSTRAINT "memberships_year_card_number_unique" UNIQUE("year","card_number")
);
--> statement-breakpoint
CREATE TABLE "renewal_rounds" (
	"day" date PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "movement" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"name" text NOT NULL,
	"contact_email" text,
	"contact_phone" text,
	"address" text,
	"privacy_notice" text,
	"privacy_notice_version" integer DEFAULT 0 NOT NULL,
	"payment_instructions" text,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "movement_has_one_row" CHECK ("movement"."only_row")
);
--> statement-breakpoint
CREATE TABLE "news_pictures" (
	"id" uuid PRIMARY KEY NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "news_posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"category" text NOT NULL,
	"title" text NOT NULL,
	"search_key" text GENERATED ALWAYS AS (lower(translate(regexp_replace(normalize(title, NFD), '[\u0300-\u036f''’‘ʼ`´., -]', '', 'g'), 'łŁøØđĐı', 'llooddi'))) STORED NOT NULL,
	"body" text NOT NULL,
	"picture_id" uuid,
	"image_url" text GENERATED ALWAYS AS ('/news/pictures/' || picture_id::text) STORED,
	"important" boolean DEFAULT false NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "broadcast_ranges" (
	"broadcast_id" uuid NOT NULL,
	"first_seq" integer NOT NULL,
	"due_at" timestamp (3) with time zone,
	"failures" integer DEFAULT 0 NOT NULL,
	"remaining" integer[],
	"reached_devices" integer[] DEFAULT '{}' NOT NULL,
	"tally" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "broadcast_ranges_broadcast_id_first_seq_pk" PRIMARY KEY("broadcast_id","first_seq")
);
--> statement-breakpoint
CREATE TABLE "broadcast_reads" (
	"user_id" uuid NOT NULL,
	"broadcast_id" uuid NOT NULL,
	"read_at" timestamp (3) with time zone NOT NULL,
	"covers_until" timestamp (3) with time zone,
	CONSTRAINT "broadcast_reads_user_id_broadcast_id_pk" PRIMARY KEY("user_id","broadcast_id")
);
--> statement-breakpoint
CREATE TABLE "broadcasts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"topic" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"regions" text[],
	"members_of" integer,
	"quiet_hours" text DEFAULT 'wait' NOT NULL,
	"wording" jsonb,
	"data" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "broadcasts_subject_id_kind_unique" UNIQUE("subject_id","kind")
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "device_tokens_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"token" text NOT NULL,
	"platform" text NOT NULL,
	"user_id" uuid NOT NULL,
	"user_seq" integer NOT NULL,
	"session_id" uuid NOT NULL,
	CONSTRAINT "device_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"topic" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"key" text DEFAULT '',
	"sending_id" uuid,
	"details" jsonb,
	"state" text DEFAULT 'waiting' NOT NULL,
	"send_at" timestamp (3) with time zone NOT NULL,
	"title" text DEFAULT '' NOT NULL,
	"body" text DEFAULT '' NOT NULL,
	"data" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"quiet_hours" text DEFAULT 'wait' NOT NULL,
	"stale_at" timestamp (3) with time zone,
	"read_at" timestamp (3) with time zone,
	"push" text DEFAULT 'pending' NOT NULL,
	"push_due_at" timestamp (3) with time zone,
	"push_failures" integer DEFAULT 0 NOT NULL,
	"reached_devices" integer[] DEFAULT '{}' NOT NULL,
	"mail" text,
	"mail_due_at" timestamp (3) with time zone,
	"mail_failures" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "notices_once" UNIQUE("user_id","kind","subject_id","key")
);
--> statement-breakpoint
CREATE TABLE "past_preferences" (
	"user_id" uuid NOT NULL,
	"until" timestamp (3) with time zone NOT NULL,
	"notif_prefs" jsonb NOT NULL,
	"followed_regions" text[],
	CONSTRAINT "past_preferences_user_id_until_pk" PRIMARY KEY("user_id","until")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"payer_name" text NOT NULL,
	"payer_tax_code" text,
	"purpose" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"provider" text NOT NULL,
	"provider_ref" text DEFAULT '' NOT NULL,
	"amount_cents" integer NOT NULL,
	"currency" text DEFAULT 'EUR' NOT NULL,
	"status" text NOT NULL,
	"checkout_url" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"paid_at" timestamp (3) with time zone,
	"check_at" timestamp (3) with time zone,
	"refund_reason" text,
	"refund_requested_at" timestamp (3) with time zone,
	"refund_error" text,
	"refunded_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "loose_files" (
	"name" text PRIMARY KEY NOT NULL,
	"remove_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "support_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" integer GENERATED ALWAYS AS IDENTITY (sequence name "support_messages_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"ticket_id" uuid NOT NULL,
	"author_role" text NOT NULL,
	"body" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "support_tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"topic" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "seat_requests" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "seat_requests_event_id_user_id_pk" PRIMARY KEY("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"qr_token" text NOT NULL,
	"price_cents" integer DEFAULT 0 NOT NULL,
	"hold_expires_at" timestamp (3) with time zone,
	"checked_in_at" timestamp (3) with time zone,
	"checked_in_by" uuid,
	"reminders" text[],
	"booked_at" timestamp (3) with time zone,
	"booked_for" jsonb,
	"release_cause" text,
	"changed_in" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	CONSTRAINT "tickets_qr_token_unique" UNIQUE("qr_token")
);
--> statement-breakpoint
ALTER TABLE "apple_identities" ADD CONSTRAINT "apple_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consents" ADD CONSTRAINT "consents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailed_codes" ADD CONSTRAINT "mailed_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailed_codes" ADD CONSTRAINT "mailed_codes_registration_id_registrations_id_fk" FOREIGN KEY ("registration_id") REFERENCES "public"."registrations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_candidacy_id_candidacies_id_fk" FOREIGN KEY ("candidacy_id") REFERENCES "public"."candidacies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "candidacies" ADD CONSTRAINT "candidacies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "candidacy_steps" ADD CONSTRAINT "candidacy_steps_candidacy_id_candidacies_id_fk" FOREIGN KEY ("candidacy_id") REFERENCES "public"."candidacies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "candidacy_steps" ADD CONSTRAINT "candidacy_steps_reviewer_id_users_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posting_times" ADD CONSTRAINT "posting_times_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_thread_id_posts_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_target_id_posts_id_fk" FOREIGN KEY ("target_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suspensions" ADD CONSTRAINT "suspensions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holder_changes" ADD CONSTRAINT "holder_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_card_holder_id_users_id_fk" FOREIGN KEY ("card_holder_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_scanned_by_users_id_fk" FOREIGN KEY ("scanned_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_earlier_by_users_id_fk" FOREIGN KEY ("earlier_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_sendings" ADD CONSTRAINT "event_sendings_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "told_changes" ADD CONSTRAINT "told_changes_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_posts" ADD CONSTRAINT "news_posts_picture_id_news_pictures_id_fk" FOREIGN KEY ("picture_id") REFERENCES "public"."news_pictures"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcast_ranges" ADD CONSTRAINT "broadcast_ranges_broadcast_id_broadcasts_id_fk" FOREIGN KEY ("broadcast_id") REFERENCES "public"."broadcasts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcast_reads" ADD CONSTRAINT "broadcast_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcast_reads" ADD CONSTRAINT "broadcast_reads_broadcast_id_broadcasts_id_fk" FOREIGN KEY ("broadcast_id") REFERENCES "public"."broadcasts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "past_preferences" ADD CONSTRAINT "past_preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_messages" ADD CONSTRAINT "support_messages_ticket_id_support_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."support_tickets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_tickets" ADD CONSTRAINT "support_tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seat_requests" ADD CONSTRAINT "seat_requests_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seat_requests" ADD CONSTRAINT "seat_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_checked_in_by_users_id_fk" FOREIGN KEY ("checked_in_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "apple_identities_user_id_index" ON "apple_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "apple_nonces_expires_at_index" ON "apple_nonces" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "apple_sign_ups_expires_at_index" ON "apple_sign_ups" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "consents_user_id_index" ON "consents" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "guess_counts_expires_at_index" ON "guess_counts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "mailed_codes_user_id_index" ON "mailed_codes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "mailed_codes_registration_id_index" ON "mailed_codes" USING btree ("registration_id");--> statement-breakpoint
CREATE INDEX "mailed_codes_expires_at_index" ON "mailed_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "registrations_email_index" ON "registrations" USING btree ("email");--> statement-breakpoint
CREATE INDEX "registrations_expires_at_index" ON "registrations" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_last_name_key_id_index" ON "users" USING btree ("last_name_key","id");--> statement-breakpoint
CREATE INDEX "users_first_name_key_id_index" ON "users" USING btree ("first_name_key","id");--> statement-breakpoint
CREATE INDEX "users_on_team" ON "users" USING btree ("last_name_key","id") WHERE "users"."roles" <> '{supporter}';--> statement-breakpoint
CREATE INDEX "users_tax_code_index" ON "users" USING btree ("tax_code");--> statement-breakpoint
CREATE INDEX "audit_entries_actor_id_index" ON "audit_entries" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "audit_entries_subject_id_index" ON "audit_entries" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "attachments_candidacy_id_index" ON "attachments" USING btree ("candidacy_id");--> statement-breakpoint
CREATE INDEX "candidacies_user_id_created_at_id_index" ON "candidacies" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "candidacies_by_status" ON "candidacies" USING btree ("status","submitted_at","id");--> statement-breakpoint
CREATE INDEX "candidacies_by_status_and_election" ON "candidacies" USING btree ("status","election_type","submitted_at","id");--> statement-breakpoint
CREATE INDEX "candidacies_waiting" ON "candidacies" USING btree ("submitted_at","id") WHERE "candidacies"."status" in ('submitted', 'under_review');--> statement-breakpoint
CREATE INDEX "candidacies_waiting_by_election" ON "candidacies" USING btree ("election_type","submitted_at","id") WHERE "candidacies"."status" in ('submitted', 'under_review');--> statement-breakpoint
CREATE INDEX "candidacy_steps_reviewer_id_index" ON "candidacy_steps" USING btree ("reviewer_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "posts_last_activity_at_id_index" ON "posts" USING btree ("last_activity_at","id") WHERE "posts"."thread_id" is null;--> statement-breakpoint
CREATE INDEX "posts_thread_id_created_at_id_index" ON "posts" USING btree ("thread_id","created_at","id") WHERE "posts"."thread_id" is not null;--> statement-breakpoint
CREATE INDEX "posts_author_id_thread_id_index" ON "posts" USING btree ("author_id","thread_id");--> statement-breakpoint
CREATE INDEX "posts_reported_at_id_index" ON "posts" USING btree ("reported_at","id") WHERE "posts"."reported_at" is not null;--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "suspensions_created_at_user_id_index" ON "suspensions" USING btree ("created_at","user_id");--> statement-breakpoint
CREATE INDEX "documents_type_rank_year_published_at_id_index" ON "documents" USING btree ("type_rank","year","published_at","id");--> statement-breakpoint
CREATE INDEX "holder_changes_changed_in_index" ON "holder_changes" USING btree ("changed_in");--> statement-breakpoint
CREATE INDEX "removed_tickets_event_id_changed_in_index" ON "removed_tickets" USING btree ("event_id","changed_in");--> statement-breakpoint
CREATE INDEX "scans_conflicts" ON "scans" USING btree ("event_id","scanned_at","id") WHERE shown in ('admitted', 'unverified') and result <> 'admitted' and undone_at is null;--> statement-breakpoint
CREATE INDEX "scans_ticket_id_index" ON "scans" USING btree ("ticket_id");--> statement-breakpoint
CREATE INDEX "scans_scanned_by_index" ON "scans" USING btree ("scanned_by");--> statement-breakpoint
CREATE INDEX "scans_card_holder_id_index" ON "scans" USING btree ("card_holder_id") WHERE card_holder_id is not null;--> statement-breakpoint
CREATE INDEX "scans_earlier_by_index" ON "scans" USING btree ("earlier_by") WHERE earlier_by is not null;--> statement-breakpoint
CREATE INDEX "event_sendings_event_id_created_at_id_index" ON "event_sendings" USING btree ("event_id","created_at","id");--> statement-breakpoint
CREATE INDEX "events_starts_at_id_ends_at_search_key_index" ON "events" USING btree ("starts_at","id","ends_at","search_key");--> statement-breakpoint
CREATE INDEX "events_ends_at_index" ON "events" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "memberships_card_number_index" ON "memberships" USING btree ("card_number");--> statement-breakpoint
CREATE INDEX "memberships_year_status_card_number_index" ON "memberships" USING btree ("year","status","card_number");--> statement-breakpoint
CREATE INDEX "news_posts_published_at_id_search_key_index" ON "news_posts" USING btree ("published_at","id","search_key");--> statement-breakpoint
CREATE INDEX "news_posts_category_published_at_id_index" ON "news_posts" USING btree ("category","published_at","id");--> statement-breakpoint
CREATE INDEX "news_posts_picture_id_index" ON "news_posts" USING btree ("picture_id");--> statement-breakpoint
CREATE INDEX "broadcast_ranges_due_at_index" ON "broadcast_ranges" USING btree ("due_at") WHERE "broadcast_ranges"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "broadcast_reads_broadcast_id_index" ON "broadcast_reads" USING btree ("broadcast_id");--> statement-breakpoint
CREATE INDEX "broadcasts_sent_at_id_index" ON "broadcasts" USING btree ("sent_at","id");--> statement-breakpoint
CREATE INDEX "device_tokens_user_id_index" ON "device_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "device_tokens_user_seq_index" ON "device_tokens" USING btree ("user_seq");--> statement-breakpoint
CREATE INDEX "device_tokens_session_id_index" ON "device_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "notices_kind_send_at_index" ON "notices" USING btree ("kind","send_at") WHERE "notices"."state" = 'waiting';--> statement-breakpoint
CREATE INDEX "notices_kind_push_due_at_index" ON "notices" USING btree ("kind","push_due_at") WHERE "notices"."push_due_at" is not null;--> statement-breakpoint
CREATE INDEX "notices_kind_mail_due_at_index" ON "notices" USING btree ("kind","mail_due_at") WHERE "notices"."mail_due_at" is not null;--> statement-breakpoint
CREATE INDEX "notices_user_id_send_at_id_index" ON "notices" USING btree ("user_id","send_at","id") WHERE "notices"."state" = 'sent';--> statement-breakpoint
CREATE INDEX "notices_sending_id_index" ON "notices" USING btree ("sending_id") WHERE "notices"."sending_id" is not null;--> statement-breakpoint
CREATE INDEX "notices_send_at_index" ON "notices" USING btree ("send_at") WHERE "notices"."state" <> 'waiting';--> statement-breakpoint
CREATE INDEX "notices_about_threads" ON "notices" USING btree ("subject_id") WHERE "notices"."topic" = 'community';--> statement-breakpoint
CREATE INDEX "past_preferences_until_index" ON "past_preferences" USING btree ("until");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_open_per_ref" ON "payments" USING btree ("ref_id") WHERE "payments"."status" = 'created';--> statement-breakpoint
CREATE INDEX "payments_ref_id_index" ON "payments" USING btree ("ref_id");--> statement-breakpoint
CREATE INDEX "payments_user_id_created_at_index" ON "payments" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "payments_created_at_id_index" ON "payments" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "payments_status_created_at_id_index" ON "payments" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "payments_refund_owed" ON "payments" USING btree ("created_at","id") WHERE "payments"."status" = 'succeeded' and "payments"."refund_reason" is not null;--> statement-breakpoint
CREATE INDEX "payments_check_at_index" ON "payments" USING btree ("check_at") WHERE "payments"."check_at" is not null;--> statement-breakpoint
CREATE INDEX "rate_limits_resets_at_index" ON "rate_limits" USING btree ("resets_at");--> statement-breakpoint
CREATE INDEX "support_messages_ticket_id_seq_index" ON "support_messages" USING btree ("ticket_id","seq");--> statement-breakpoint
CREATE INDEX "support_tickets_user_id_last_message_at_id_index" ON "support_tickets" USING btree ("user_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "support_tickets_status_created_at_id_index" ON "support_tickets" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "seat_requests_user_id_index" ON "seat_requests" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "tickets_one_live_per_person" ON "tickets" USING btree ("event_id","user_id") WHERE "tickets"."status" in ('pending_payment', 'valid', 'checked_in');--> statement-breakpoint
CREATE INDEX "tickets_user_id_event_id_index" ON "tickets" USING btree ("user_id","event_id");--> statement-breakpoint
CREATE INDEX "tickets_event_id_id_index" ON "tickets" USING btree ("event_id","id");--> statement-breakpoint
CREATE INDEX "tickets_event_id_changed_in_index" ON "tickets" USING btree ("event_id","changed_in");--> statement-breakpoint
CREATE INDEX "tickets_checked_in_by_index" ON "tickets" USING btree ("checked_in_by") WHERE "tickets"."checked_in_by" is not null;--> statement-breakpoint
CREATE INDEX "tickets_event_id_hold_expires_at_index" ON "tickets" USING btree ("event_id","hold_expires_at") WHERE "tickets"."status" = 'pending_payment';