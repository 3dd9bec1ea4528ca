CREATE TABLE "identities" (
	"subject" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_attempts" (
	"state" text PRIMARY KEY NOT NULL,
	"nonce" text NOT NULL,
	"code_challenge" text NOT NULL,
	"redirect_uri" text NOT NULL,
	"return_to" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text NOT NULL,
	"email" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"language" text NOT NULL,
	"theme" text DEFAULT 'system' NOT NULL,
	"staff_roles" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"search_text" text GENERATED ALWAYS AS (translate(lower(name), 'АБВГДЕЁЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯ', 'абвгдеёжзийклмнопрстуфхцчшщъыьэюя') || ' ' || email || ' ' || phone) STORED,
	CONSTRAINT "users_authSubject_unique" UNIQUE("auth_subject"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "past_appearances" (
	"vin" text NOT NULL,
	"lot_id" text NOT NULL,
	"listed_at" timestamp (3) with time zone NOT NULL,
	"source" text NOT NULL,
	"lot_number" text NOT NULL,
	"year" integer NOT NULL,
	"make" text NOT NULL,
	"model" text NOT NULL,
	"sale_at" timestamp (3) with time zone,
	"current_bid" integer NOT NULL,
	"status" text NOT NULL,
	"odometer" integer,
	"odometer_brand" text NOT NULL,
	"damage" text NOT NULL,
	"secondary_damage" text,
	"title_type" text NOT NULL,
	"title_flags" text[] NOT NULL,
	"run_condition" text NOT NULL,
	"us_state" text NOT NULL,
	"city" text,
	"is_sample" boolean NOT NULL,
	CONSTRAINT "past_appearances_vin_lot_id_listed_at_pk" PRIMARY KEY("vin","lot_id","listed_at")
);
--> statement-breakpoint
CREATE TABLE "staff_actions" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "staff_actions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"staff_id" uuid NOT NULL,
	"action" text NOT NULL,
	"subject_id" text,
	"buyer_id" uuid,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bids" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"lot_id" text NOT NULL,
	"max_amount" integer NOT NULL,
	"turn" integer NOT NULL,
	"rate_version_id" integer NOT NULL,
	"quoted_as" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"status" text NOT NULL,
	"placed" jsonb,
	"overtaken" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"queued_at" timestamp (3) with time zone,
	"rejected_amount" integer,
	"counter_amount" integer,
	"counter_deadline" timestamp (3) with time zone,
	"price" integer,
	"end_reason" text,
	"note" text,
	"result_id" bigint,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "desk_reminders" (
	"lot_id" text NOT NULL,
	"topic" text NOT NULL,
	CONSTRAINT "desk_reminders_lot_id_topic_pk" PRIMARY KEY("lot_id","topic")
);
--> statement-breakpoint
CREATE TABLE "hold_changes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "hold_changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"lot_id" text NOT NULL,
	"cause" text NOT NULL,
	"amount" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sale_results" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sale_results_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"lot_id" text NOT NULL,
	"outcome" text NOT NULL,
	"amount" integer NOT NULL,
	"lot_before" jsonb NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"reversed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "rate_versions" (
	"id" integer PRIMARY KEY NOT NULL,
	"rates" jsonb NOT NULL,
	"is_sample" boolean NOT NULL,
	"note" text NOT NULL,
	"published_by" uuid,
	"published_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_quotes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"lot_id" text,
	"bid" integer NOT NULL,
	"car" jsonb NOT NULL,
	"saved_total" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "car_documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "car_documents_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"car_id" uuid NOT NULL,
	"media_id" uuid NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "car_photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "car_photos_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"car_id" uuid NOT NULL,
	"media_id" uuid NOT NULL,
	"group" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cars" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"lot_id" text NOT NULL,
	"bid_id" uuid NOT NULL,
	"vin" text,
	"name" text NOT NULL,
	"purchase_price" integer NOT NULL,
	"listing" jsonb NOT NULL,
	"title_status" text DEFAULT 'pending' NOT NULL,
	"stage" text NOT NULL,
	"stage_at" timestamp (3) with time zone NOT NULL,
	"place" text NOT NULL,
	"photos_copied" boolean DEFAULT false NOT NULL,
	"won_at" timestamp (3) with time zone NOT NULL,
	"cancelled_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "location_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "location_events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"car_id" uuid NOT NULL,
	"stage" text NOT NULL,
	"place" text NOT NULL,
	"note" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "claim_messages" (
	"claim_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"client_id" uuid,
	"from" text NOT NULL,
	"text" text NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"status" text,
	"credit" integer,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "claim_messages_claim_id_position_pk" PRIMARY KEY("claim_id","position")
);
--> statement-breakpoint
CREATE TABLE "claim_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"claim_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "claims" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "claims_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"user_id" uuid NOT NULL,
	"car_id" uuid NOT NULL,
	"car_name" text NOT NULL,
	"client_id" uuid,
	"type" text NOT NULL,
	"status" text NOT NULL,
	"description" text NOT NULL,
	"areas" text[] NOT NULL,
	"missing_items" text[] NOT NULL,
	"delay" jsonb,
	"amount" integer,
	"credit" integer,
	"assignee_id" uuid,
	"waiting_since" timestamp (3) with time zone,
	"reply_due_at" timestamp (3) with time zone,
	"message_count" integer DEFAULT 0 NOT NULL,
	"photo_count" integer DEFAULT 0 NOT NULL,
	"read_through" integer DEFAULT 0 NOT NULL,
	"unread" integer DEFAULT 0 NOT NULL,
	"reopened" boolean DEFAULT false NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "claims_sequence_unique" UNIQUE("sequence")
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"source" text NOT NULL,
	"lot_number" text NOT NULL,
	"fingerprint" text NOT NULL,
	"sale_at" timestamp (3) with time zone,
	"current_bid" integer,
	"updated_at" timestamp (3) with time zone,
	CONSTRAINT "listings_source_lot_number_pk" PRIMARY KEY("source","lot_number")
);
--> statement-breakpoint
CREATE TABLE "lot_imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"source" text NOT NULL,
	"origin" text NOT NULL,
	"staff_id" uuid,
	"file_name" text,
	"full" boolean NOT NULL,
	"status" text NOT NULL,
	"hold_reason" text,
	"problem" jsonb,
	"as_of" timestamp (3) with time zone,
	"lot_count" integer DEFAULT 0 NOT NULL,
	"checked" integer DEFAULT 0 NOT NULL,
	"listed_before" integer DEFAULT 0 NOT NULL,
	"added" integer DEFAULT 0 NOT NULL,
	"updated" integer DEFAULT 0 NOT NULL,
	"unchanged" integer DEFAULT 0 NOT NULL,
	"unlisted" integer DEFAULT 0 NOT NULL,
	"skipped_by_code" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"lease_holder" uuid,
	"lease_until" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "lots" (
	"id" text PRIMARY KEY NOT NULL,
	"source" text NOT NULL,
	"lot_number" text NOT NULL,
	"vin" text,
	"year" integer NOT NULL,
	"make" text NOT NULL,
	"model" text NOT NULL,
	"model_group" text,
	"trim" text,
	"odometer" integer,
	"odometer_brand" text NOT NULL,
	"damage" text NOT NULL,
	"secondary_damage" text,
	"title_type" text NOT NULL,
	"title_flags" text[] NOT NULL,
	"us_state" text NOT NULL,
	"city" text,
	"sale_at" timestamp (3) with time zone,
	"sale_terms" text,
	"current_bid" integer NOT NULL,
	"price_at" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL,
	"vehicle_type" text NOT NULL,
	"vehicle_type_guessed" boolean NOT NULL,
	"engine_cc" integer,
	"fuel" text,
	"drive" text,
	"transmission" text,
	"color" text,
	"run_condition" text NOT NULL,
	"has_keys" boolean,
	"photo_source" jsonb,
	"photo_count" integer NOT NULL,
	"is_sample" boolean NOT NULL,
	"listed_at" timestamp (3) with time zone NOT NULL,
	"cached_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"uploader_id" uuid,
	"kind" text NOT NULL,
	"bytes" integer NOT NULL,
	"upload_hash" text,
	"uses" integer NOT NULL,
	"stored_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"token" text PRIMARY KEY NOT NULL,
	"platform" text NOT NULL,
	"user_id" uuid NOT NULL,
	"session" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_prefs" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"toggles" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"notice" text NOT NULL,
	"params" jsonb NOT NULL,
	"link" text NOT NULL,
	"once_key" text,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_pushes" (
	"notification_id" uuid NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "pending_pushes_notification_id_token_pk" PRIMARY KEY("notification_id","token")
);
--> statement-breakpoint
CREATE TABLE "cached_recalls" (
	"make" text NOT NULL,
	"model" text NOT NULL,
	"year" integer NOT NULL,
	"recalls" jsonb NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "cached_recalls_make_model_year_pk" PRIMARY KEY("make","model","year")
);
--> statement-breakpoint
CREATE TABLE "report_settings" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"daily_limit" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"vin" text NOT NULL,
	"status" text NOT NULL,
	"headline" jsonb NOT NULL,
	"history" jsonb,
	"provider" jsonb,
	"provider_file_id" uuid,
	"failure" jsonb,
	"render_due_at" timestamp (3) with time zone,
	"render_tries" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_searches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"search" jsonb NOT NULL,
	"time_zone" text NOT NULL,
	"alerts" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bank_details" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"beneficiary" text NOT NULL,
	"tax_id" text NOT NULL,
	"address" text NOT NULL,
	"bank_name" text NOT NULL,
	"swift" text NOT NULL,
	"iban" text NOT NULL,
	"is_sample" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "holidays" (
	"day" date PRIMARY KEY NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deposits" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "deposits_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 10001 CACHE 1),
	"balance" integer DEFAULT 0 NOT NULL,
	"pause_reason" text,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "deposits_number_unique" UNIQUE("number"),
	CONSTRAINT "deposit_not_negative" CHECK ("deposits"."balance" >= 0)
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "invoices_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"user_id" uuid NOT NULL,
	"car_id" uuid NOT NULL,
	"car_name" text NOT NULL,
	"win_price" integer,
	"items" jsonb NOT NULL,
	"total" integer NOT NULL,
	"paid_amount" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL,
	"void_reason" text,
	"awaits_shipping" boolean DEFAULT false NOT NULL,
	"reminded" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invoices_sequence_unique" UNIQUE("sequence"),
	CONSTRAINT "invoice_not_overpaid" CHECK ("invoices"."paid_amount" between 0 and "invoices"."total")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"transaction_id" uuid NOT NULL,
	"amount" integer NOT NULL,
	"balance_after" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_entries_transactionId_unique" UNIQUE("transaction_id")
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "transactions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"method" text NOT NULL,
	"amount" integer NOT NULL,
	"requested_amount" integer,
	"status" text NOT NULL,
	"receipt_id" uuid,
	"reference" text NOT NULL,
	"bank_reference" text,
	"invoice_id" uuid,
	"reason" text,
	"uncovered_bids" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone,
	CONSTRAINT "transactions_sequence_unique" UNIQUE("sequence"),
	CONSTRAINT "transactions_bankReference_unique" UNIQUE("bank_reference")
);
--> statement-breakpoint
CREATE TABLE "reminder_checks" (
	"lot_id" text PRIMARY KEY NOT NULL,
	"check_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "watch_items" (
	"user_id" uuid NOT NULL,
	"lot_id" text NOT NULL,
	"added_at" timestamp (3) with time zone NOT NULL,
	"bid_when_added" integer NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"target_price" integer,
	"relisted_lot_id" text,
	CONSTRAINT "watch_items_user_id_lot_id_pk" PRIMARY KEY("user_id","lot_id")
);
--> statement-breakpoint
CREATE TABLE "watch_settings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"lead_minutes" integer NOT NULL,
	"time_zone" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "allowances" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"response" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mode" text NOT NULL,
	"secret" text NOT NULL,
	"seeded_areas" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_actions" ADD CONSTRAINT "staff_actions_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_actions" ADD CONSTRAINT "staff_actions_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bids" ADD CONSTRAINT "bids_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bids" ADD CONSTRAINT "bids_lot_id_lots_id_fk" FOREIGN KEY ("lot_id") REFERENCES "public"."lots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bids" ADD CONSTRAINT "bids_result_id_sale_results_id_fk" FOREIGN KEY ("result_id") REFERENCES "public"."sale_results"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "desk_reminders" ADD CONSTRAINT "desk_reminders_lot_id_lots_id_fk" FOREIGN KEY ("lot_id") REFERENCES "public"."lots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hold_changes" ADD CONSTRAINT "hold_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hold_changes" ADD CONSTRAINT "hold_changes_lot_id_lots_id_fk" FOREIGN KEY ("lot_id") REFERENCES "public"."lots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sale_results" ADD CONSTRAINT "sale_results_lot_id_lots_id_fk" FOREIGN KEY ("lot_id") REFERENCES "public"."lots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rate_versions" ADD CONSTRAINT "rate_versions_published_by_users_id_fk" FOREIGN KEY ("published_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_quotes" ADD CONSTRAINT "saved_quotes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_quotes" ADD CONSTRAINT "saved_quotes_lot_id_lots_id_fk" FOREIGN KEY ("lot_id") REFERENCES "public"."lots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "car_documents" ADD CONSTRAINT "car_documents_car_id_cars_id_fk" FOREIGN KEY ("car_id") REFERENCES "public"."cars"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "car_documents" ADD CONSTRAINT "car_documents_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "car_photos" ADD CONSTRAINT "car_photos_car_id_cars_id_fk" FOREIGN KEY ("car_id") REFERENCES "public"."cars"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "car_photos" ADD CONSTRAINT "car_photos_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cars" ADD CONSTRAINT "cars_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cars" ADD CONSTRAINT "cars_lot_id_lots_id_fk" FOREIGN KEY ("lot_id") REFERENCES "public"."lots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_events" ADD CONSTRAINT "location_events_car_id_cars_id_fk" FOREIGN KEY ("car_id") REFERENCES "public"."cars"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_messages" ADD CONSTRAINT "claim_messages_claim_id_claims_id_fk" FOREIGN KEY ("claim_id") REFERENCES "public"."claims"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_notes" ADD CONSTRAINT "claim_notes_claim_id_claims_id_fk" FOREIGN KEY ("claim_id") REFERENCES "public"."claims"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_notes" ADD CONSTRAINT "claim_notes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_car_id_cars_id_fk" FOREIGN KEY ("car_id") REFERENCES "public"."cars"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lot_imports" ADD CONSTRAINT "lot_imports_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_sessions_token_hash_fk" FOREIGN KEY ("session") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_prefs" ADD CONSTRAINT "notification_prefs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_pushes" ADD CONSTRAINT "pending_pushes_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_pushes" ADD CONSTRAINT "pending_pushes_token_devices_token_fk" FOREIGN KEY ("token") REFERENCES "public"."devices"("token") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_provider_file_id_media_id_fk" FOREIGN KEY ("provider_file_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_searches" ADD CONSTRAINT "saved_searches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deposits" ADD CONSTRAINT "deposits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_car_id_cars_id_fk" FOREIGN KEY ("car_id") REFERENCES "public"."cars"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_user_id_deposits_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."deposits"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_transaction_id_transactions_id_fk" FOREIGN KEY ("transaction_id") REFERENCES "public"."transactions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_receipt_id_media_id_fk" FOREIGN KEY ("receipt_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_items" ADD CONSTRAINT "watch_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_items" ADD CONSTRAINT "watch_items_lot_id_lots_id_fk" FOREIGN KEY ("lot_id") REFERENCES "public"."lots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_items" ADD CONSTRAINT "watch_items_relisted_lot_id_lots_id_fk" FOREIGN KEY ("relisted_lot_id") REFERENCES "public"."lots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_settings" ADD CONSTRAINT "watch_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_created_at_id_index" ON "users" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "users_staff" ON "users" USING btree ("email") WHERE cardinality("users"."staff_roles") > 0;--> statement-breakpoint
CREATE INDEX "staff_actions_buyer_id_id_index" ON "staff_actions" USING btree ("buyer_id","id");--> statement-breakpoint
CREATE INDEX "staff_actions_staff_id_id_index" ON "staff_actions" USING btree ("staff_id","id");--> statement-breakpoint
CREATE INDEX "bids_user_id_status_updated_at_index" ON "bids" USING btree ("user_id","status","updated_at");--> statement-breakpoint
CREATE INDEX "bids_user_id_updated_at_index" ON "bids" USING btree ("user_id","updated_at");--> statement-breakpoint
CREATE INDEX "bids_lot_id_index" ON "bids" USING btree ("lot_id");--> statement-breakpoint
CREATE UNIQUE INDEX "bids_one_open" ON "bids" USING btree ("user_id","lot_id") WHERE (bids.status in ('active_winning', 'outbid', 'counter_pending'));--> statement-breakpoint
CREATE UNIQUE INDEX "bids_one_winner" ON "bids" USING btree ("lot_id") WHERE status = 'won';--> statement-breakpoint
CREATE INDEX "bids_open_by_lot" ON "bids" USING btree ("lot_id") WHERE (bids.status in ('active_winning', 'outbid', 'counter_pending'));--> statement-breakpoint
CREATE INDEX "bids_queued" ON "bids" USING btree ("queued_at") WHERE queued_at is not null;--> statement-breakpoint
CREATE INDEX "bids_awaiting" ON "bids" USING btree ("counter_deadline") WHERE status = 'counter_pending';--> statement-breakpoint
CREATE INDEX "hold_changes_user_id_at_id_index" ON "hold_changes" USING btree ("user_id","at","id");--> statement-breakpoint
CREATE INDEX "sale_results_lot_id_id_index" ON "sale_results" USING btree ("lot_id","id");--> statement-breakpoint
CREATE INDEX "saved_quotes_user_id_created_at_index" ON "saved_quotes" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "car_documents_car_id_media_id_index" ON "car_documents" USING btree ("car_id","media_id");--> statement-breakpoint
CREATE UNIQUE INDEX "car_photos_car_id_media_id_index" ON "car_photos" USING btree ("car_id","media_id");--> statement-breakpoint
CREATE INDEX "cars_user_id_won_at_index" ON "cars" USING btree ("user_id","won_at");--> statement-breakpoint
CREATE INDEX "cars_stage_won_at_index" ON "cars" USING btree ("stage","won_at");--> statement-breakpoint
CREATE INDEX "cars_won_at_index" ON "cars" USING btree ("won_at");--> statement-breakpoint
CREATE UNIQUE INDEX "cars_one_per_bid" ON "cars" USING btree ("bid_id") WHERE "cars"."cancelled_at" is null;--> statement-breakpoint
CREATE INDEX "location_events_car_id_index" ON "location_events" USING btree ("car_id");--> statement-breakpoint
CREATE UNIQUE INDEX "claim_messages_claim_id_client_id_index" ON "claim_messages" USING btree ("claim_id","client_id");--> statement-breakpoint
CREATE INDEX "claim_notes_claim_id_at_index" ON "claim_notes" USING btree ("claim_id","at");--> statement-breakpoint
CREATE INDEX "claims_user_id_updated_at_index" ON "claims" USING btree ("user_id","updated_at");--> statement-breakpoint
CREATE INDEX "claims_car_id_index" ON "claims" USING btree ("car_id");--> statement-breakpoint
CREATE INDEX "claims_status_updated_at_index" ON "claims" USING btree ("status","updated_at");--> statement-breakpoint
CREATE INDEX "claims_updated_at_index" ON "claims" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "claims_active" ON "claims" USING btree ("waiting_since") WHERE "claims"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "lot_imports_created_at_index" ON "lot_imports" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "lot_imports_status_created_at_index" ON "lot_imports" USING btree ("status","created_at");--> statement-breakpoint
CREATE INDEX "lots_vin_index" ON "lots" USING btree ("vin");--> statement-breakpoint
CREATE INDEX "media_uploader_id_upload_hash_index" ON "media" USING btree ("uploader_id","upload_hash");--> statement-breakpoint
CREATE INDEX "media_unattached" ON "media" USING btree ("stored_at") WHERE "media"."uses" = 0;--> statement-breakpoint
CREATE INDEX "devices_user_id_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "devices_session_index" ON "devices" USING btree ("session");--> statement-breakpoint
CREATE INDEX "notifications_user_id_sequence_index" ON "notifications" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_user_id_once_key_index" ON "notifications" USING btree ("user_id","once_key");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE not "notifications"."read";--> statement-breakpoint
CREATE INDEX "pending_pushes_token_index" ON "pending_pushes" USING btree ("token");--> statement-breakpoint
CREATE INDEX "reports_user_id_created_at_index" ON "reports" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "reports_vin_user_id_index" ON "reports" USING btree ("vin","user_id");--> statement-breakpoint
CREATE INDEX "reports_status_created_at_index" ON "reports" USING btree ("status","created_at");--> statement-breakpoint
CREATE INDEX "reports_created_at_index" ON "reports" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "reports_rendering" ON "reports" USING btree ("render_due_at") WHERE "reports"."render_due_at" is not null;--> statement-breakpoint
CREATE INDEX "saved_searches_user_id_index" ON "saved_searches" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "invoices_user_id_sequence_index" ON "invoices" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "invoices_car_id_index" ON "invoices" USING btree ("car_id");--> statement-breakpoint
CREATE INDEX "invoices_status_due_at_index" ON "invoices" USING btree ("status","due_at");--> statement-breakpoint
CREATE INDEX "invoices_unpaid" ON "invoices" USING btree ("user_id") WHERE "invoices"."status" in ('open', 'overdue');--> statement-breakpoint
CREATE INDEX "invoices_awaiting_shipping" ON "invoices" USING btree ("created_at") WHERE "invoices"."awaits_shipping";--> statement-breakpoint
CREATE INDEX "ledger_entries_user_id_at_id_index" ON "ledger_entries" USING btree ("user_id","at","id");--> statement-breakpoint
CREATE INDEX "transactions_user_id_created_at_sequence_index" ON "transactions" USING btree ("user_id","created_at","sequence");--> statement-breakpoint
CREATE INDEX "transactions_user_id_type_created_at_sequence_index" ON "transactions" USING btree ("user_id","type","created_at","sequence");--> statement-breakpoint
CREATE INDEX "transactions_status_type_sequence_index" ON "transactions" USING btree ("status","type","sequence");--> statement-breakpoint
CREATE INDEX "transactions_invoice_id_index" ON "transactions" USING btree ("invoice_id");--> statement-breakpoint
CREATE INDEX "transactions_reference_index" ON "transactions" USING btree ("reference");--> statement-breakpoint
CREATE INDEX "transactions_pending" ON "transactions" USING btree ("user_id") WHERE "transactions"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "reminder_checks_check_at_index" ON "reminder_checks" USING btree ("check_at");--> statement-breakpoint
CREATE INDEX "watch_items_lot_id_index" ON "watch_items" USING btree ("lot_id");--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE VIEW "public"."appearances" AS (SELECT vin, lot_id, listed_at, source, lot_number, year, make, model, sale_at, current_bid, status, odometer, odometer_brand, damage, secondary_damage, title_type, title_flags, run_condition, us_state, city, is_sample FROM past_appearances
    UNION ALL SELECT vin, id, listed_at, source, lot_number, year, make, model, sale_at, current_bid, status, odometer, odometer_brand, damage, secondary_damage, title_type, title_flags, run_condition, us_state, city, is_sample FROM lots WHERE vin IS NOT NULL);--> statement-breakpoint
CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	RAISE EXCEPTION 'The ledger is append-only: correct a mistake with a new entry';
END $$;--> statement-breakpoint
CREATE TRIGGER ledger_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON "ledger_entries"
	FOR EACH STATEMENT EXECUTE FUNCTION refuse_ledger_change();
