CREATE TYPE "public"."category_icon" AS ENUM('flash', 'construct', 'water', 'hammer', 'sparkles', 'brush', 'thermometer', 'leaf', 'key', 'cube');--> statement-breakpoint
CREATE TYPE "public"."message_author" AS ENUM('worker', 'customer');--> statement-breakpoint
CREATE TYPE "public"."extension_state" AS ENUM('pending', 'approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."job_actor" AS ENUM('worker', 'customer', 'back_office', 'system');--> statement-breakpoint
CREATE TYPE "public"."job_event_type" AS ENUM('open', 'offered', 'accepted', 'en_route', 'arrived', 'in_progress', 'completed', 'cancelled', 'expired', 'locked', 'unlocked', 'otp_reissued');--> statement-breakpoint
CREATE TYPE "public"."job_state" AS ENUM('open', 'offered', 'accepted', 'en_route', 'arrived', 'in_progress', 'completed', 'cancelled', 'expired');--> statement-breakpoint
CREATE TYPE "public"."offer_response" AS ENUM('pending', 'accepted', 'declined', 'expired', 'taken');--> statement-breakpoint
CREATE TYPE "public"."payout_state" AS ENUM('pending', 'paid');--> statement-breakpoint
CREATE TYPE "public"."ticket_author" AS ENUM('worker', 'agent');--> statement-breakpoint
CREATE TYPE "public"."ticket_category" AS ENUM('site_issue', 'payment', 'app', 'other');--> statement-breakpoint
CREATE TYPE "public"."ticket_state" AS ENUM('open', 'in_progress', 'resolved', 'closed');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."worker_status" AS ENUM('offline', 'online', 'busy');--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"payload" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "auth_users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "auth_users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"wrong_attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"worker_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "availability_slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"worker_id" uuid NOT NULL,
	"weekday" integer,
	"date" date,
	"start_min" integer,
	"end_min" integer,
	CONSTRAINT "availability_slots_day_check" CHECK (num_nonnulls(weekday, date) = 1 and weekday between 0 and 6),
	CONSTRAINT "availability_slots_range_check" CHECK (0 <= start_min and start_min < end_min and end_min <= 1439)
);
--> statement-breakpoint
CREATE TABLE "service_categories" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"icon" "category_icon" DEFAULT 'construct' NOT NULL,
	"base_fee" integer NOT NULL,
	"hourly_rate" integer NOT NULL,
	"min_minutes" integer NOT NULL,
	"tax_rate_pct" numeric(6, 3) NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_threads" (
	"job_id" uuid PRIMARY KEY NOT NULL,
	"external_conversation_id" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"author" "message_author" NOT NULL,
	"body" text NOT NULL,
	"is_unread" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "extensions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"minutes" integer NOT NULL,
	"charge" integer NOT NULL,
	"state" "extension_state" DEFAULT 'pending' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invoice_counters" (
	"year" integer PRIMARY KEY NOT NULL,
	"last_number" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"number" text NOT NULL,
	"lines" jsonb NOT NULL,
	"billed_minutes" integer NOT NULL,
	"tax_rate_pct" numeric(6, 3) NOT NULL,
	"subtotal" bigint NOT NULL,
	"tax" bigint NOT NULL,
	"total" bigint NOT NULL,
	"currency" char(3) NOT NULL,
	"business_name" text NOT NULL,
	"worker_name" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invoices_one_per_job" UNIQUE("job_id"),
	CONSTRAINT "invoices_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "job_events" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"job_id" uuid NOT NULL,
	"type" "job_event_type" NOT NULL,
	"actor" "job_actor" NOT NULL,
	"reason" text,
	"is_override" boolean DEFAULT false NOT NULL,
	"occurred_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid,
	"category_id" uuid NOT NULL,
	"category_name" text NOT NULL,
	"category_icon" "category_icon" NOT NULL,
	"base_fee" integer NOT NULL,
	"hourly_rate" integer NOT NULL,
	"min_minutes" integer NOT NULL,
	"tax_rate_pct" numeric(6, 3) NOT NULL,
	"currency" char(3) NOT NULL,
	"customer_first_name" text NOT NULL,
	"customer_ref" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"address_full" text NOT NULL,
	"address_area" text NOT NULL,
	"instructions" text DEFAULT '' NOT NULL,
	"requirements" text[] DEFAULT '{}' NOT NULL,
	"scheduled_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"est_minutes" integer NOT NULL,
	"state" "job_state" DEFAULT 'open' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"worker_id" uuid,
	"start_otp_hash" text NOT NULL,
	"end_otp_hash" text NOT NULL,
	"otp_attempts" integer DEFAULT 0 NOT NULL,
	"locked_at" timestamp (3) with time zone,
	"lock_ticket_id" uuid,
	"arrived_at" timestamp (3) with time zone,
	"started_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"cancel_reason" text,
	"cancelled_by" "job_actor",
	"back_office_reason" text,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"distance_km" double precision NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"response" "offer_response" DEFAULT 'pending' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"worker_id" uuid NOT NULL,
	"invoice_ids" uuid[] NOT NULL,
	"amount" bigint NOT NULL,
	"state" "payout_state" DEFAULT 'pending' NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"comment" text,
	CONSTRAINT "ratings_one_per_job" UNIQUE("job_id"),
	CONSTRAINT "ratings_stars_check" CHECK (stars between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "ticket_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ticket_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"author" "ticket_author" NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ticket_photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ticket_id" uuid NOT NULL,
	"sort_index" integer NOT NULL,
	"jpeg" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid,
	"worker_id" uuid NOT NULL,
	"job_id" uuid,
	"category" "ticket_category" NOT NULL,
	"description" text NOT NULL,
	"state" "ticket_state" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "workers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_user_id" uuid,
	"name" text DEFAULT '' NOT NULL,
	"skills" uuid[] DEFAULT '{}' NOT NULL,
	"radius_km" integer DEFAULT 10 NOT NULL,
	"status" "worker_status" DEFAULT 'offline' NOT NULL,
	"last_lat" double precision,
	"last_lng" double precision,
	"position_cell" integer GENERATED ALWAYS AS (floor((last_lat + 90) / 0.5)::int * 720 + floor((last_lng + 180) / 0.5)::int % 720) STORED,
	"last_seen_at" timestamp (3) with time zone,
	"push_token" text,
	"push_platform" "push_platform",
	"is_alerting_enabled" boolean DEFAULT true NOT NULL,
	"is_suspended" boolean DEFAULT false NOT NULL,
	"rating_avg" numeric(2, 1),
	"rating_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "workers_auth_user_id_unique" UNIQUE("auth_user_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_worker_id_workers_id_fk" FOREIGN KEY ("worker_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "availability_slots" ADD CONSTRAINT "availability_slots_worker_id_workers_id_fk" FOREIGN KEY ("worker_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_job_id_chat_threads_job_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."chat_threads"("job_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "extensions" ADD CONSTRAINT "extensions_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_events" ADD CONSTRAINT "job_events_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_category_id_service_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."service_categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_worker_id_workers_id_fk" FOREIGN KEY ("worker_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_worker_id_workers_id_fk" FOREIGN KEY ("worker_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_worker_id_workers_id_fk" FOREIGN KEY ("worker_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_messages" ADD CONSTRAINT "ticket_messages_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_photos" ADD CONSTRAINT "ticket_photos_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_worker_id_workers_id_fk" FOREIGN KEY ("worker_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workers" ADD CONSTRAINT "workers_auth_user_id_auth_users_id_fk" FOREIGN KEY ("auth_user_id") REFERENCES "public"."auth_users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "availability_slots_worker_index" ON "availability_slots" USING btree ("worker_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_one_per_client_id" ON "messages" USING btree ("job_id","author","client_id");--> statement-breakpoint
CREATE INDEX "messages_thread_index" ON "messages" USING btree ("job_id","created_at","id");--> statement-breakpoint
CREATE INDEX "messages_unread_index" ON "messages" USING btree ("job_id") WHERE "messages"."is_unread";--> statement-breakpoint
CREATE UNIQUE INDEX "extensions_one_pending_per_job" ON "extensions" USING btree ("job_id") WHERE "extensions"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "extensions_job_index" ON "extensions" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "job_events_job_index" ON "job_events" USING btree ("job_id");--> statement-breakpoint
CREATE UNIQUE INDEX "jobs_one_active_per_worker" ON "jobs" USING btree ("worker_id") WHERE "jobs"."state" in ('accepted', 'en_route', 'arrived', 'in_progress');--> statement-breakpoint
CREATE UNIQUE INDEX "jobs_one_per_client_id" ON "jobs" USING btree ("customer_ref","client_id");--> statement-breakpoint
CREATE INDEX "jobs_created_at_index" ON "jobs" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "jobs_worker_index" ON "jobs" USING btree ("worker_id","created_at","id");--> statement-breakpoint
CREATE INDEX "jobs_completed_index" ON "jobs" USING btree ("worker_id","ended_at","id") WHERE "jobs"."state" = 'completed';--> statement-breakpoint
CREATE INDEX "jobs_cancelled_index" ON "jobs" USING btree ("worker_id","created_at","id") WHERE "jobs"."state" = 'cancelled';--> statement-breakpoint
CREATE INDEX "jobs_unassigned_index" ON "jobs" USING btree ("id") WHERE "jobs"."state" in ('open', 'offered');--> statement-breakpoint
CREATE UNIQUE INDEX "offers_one_pending_per_worker_and_job" ON "offers" USING btree ("worker_id","job_id") WHERE "offers"."response" = 'pending';--> statement-breakpoint
CREATE INDEX "offers_job_index" ON "offers" USING btree ("job_id","response");--> statement-breakpoint
CREATE INDEX "offers_expires_at_index" ON "offers" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "payouts_one_pending_per_worker" ON "payouts" USING btree ("worker_id") WHERE "payouts"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "payouts_worker_index" ON "payouts" USING btree ("worker_id","created_at","id");--> statement-breakpoint
CREATE INDEX "payouts_created_at_index" ON "payouts" USING btree ("created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "ticket_messages_one_per_client_id" ON "ticket_messages" USING btree ("ticket_id","author","client_id");--> statement-breakpoint
CREATE UNIQUE INDEX "ticket_photos_ticket_index" ON "ticket_photos" USING btree ("ticket_id","sort_index");--> statement-breakpoint
CREATE UNIQUE INDEX "tickets_one_per_client_id" ON "tickets" USING btree ("worker_id","client_id");--> statement-breakpoint
CREATE INDEX "tickets_worker_index" ON "tickets" USING btree ("worker_id","created_at","id");--> statement-breakpoint
CREATE INDEX "tickets_created_at_index" ON "tickets" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "workers_online_position_index" ON "workers" USING btree ("position_cell") WHERE "workers"."status" = 'online';--> statement-breakpoint
CREATE INDEX "workers_push_token_index" ON "workers" USING hash ("push_token");--> statement-breakpoint
CREATE INDEX "workers_created_at_index" ON "workers" USING btree ("created_at","id");