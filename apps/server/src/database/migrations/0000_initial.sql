CREATE TABLE "deleted_account_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "auth_attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"email_hmac" text NOT NULL,
	"ip_hmac" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "challenges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"code_hmac" text NOT NULL,
	"password_hash" text,
	"timezone" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"timezone" text NOT NULL,
	"premium_expires_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "premium_grants" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "store_subscriptions" (
	"store_name" text NOT NULL,
	"id" text NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp with time zone,
	"purchased_at" timestamp with time zone NOT NULL,
	"observed_at" timestamp with time zone NOT NULL,
	"is_replaced" boolean DEFAULT false NOT NULL,
	CONSTRAINT "store_subscriptions_store_name_id_pk" PRIMARY KEY("store_name","id")
);
--> statement-breakpoint
CREATE TABLE "food_embeddings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"embedding" "bytea" NOT NULL,
	"estimate" json NOT NULL,
	"meal_id" uuid,
	"expires_at" timestamp with time zone,
	"corrected_food" json,
	"corrected_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "orphaned_directories" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"delete_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photo_deletions" (
	"user_id" uuid NOT NULL,
	"meal_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"delete_at" timestamp with time zone NOT NULL,
	CONSTRAINT "photo_deletions_user_id_meal_id_photo_id_pk" PRIMARY KEY("user_id","meal_id","photo_id")
);
--> statement-breakpoint
CREATE TABLE "metered_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"state" text NOT NULL,
	"idempotency_key" text,
	"body_hash" text NOT NULL,
	"result" json,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "usage_counters" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"date" date NOT NULL,
	"reset_at" timestamp with time zone NOT NULL,
	"analyses" integer NOT NULL,
	"recommendations" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"id" text NOT NULL,
	"local_date" text,
	"data" json,
	"version" bigint NOT NULL,
	"written_at" timestamp with time zone NOT NULL,
	"author_device_ids" uuid[] NOT NULL,
	"device_sequences" jsonb NOT NULL,
	CONSTRAINT "records_user_id_type_id_pk" PRIMARY KEY("user_id","type","id")
);
--> statement-breakpoint
CREATE TABLE "sync_commits" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"mutation_id" uuid NOT NULL,
	CONSTRAINT "sync_commits_user_id_version_pk" PRIMARY KEY("user_id","version")
);
--> statement-breakpoint
CREATE TABLE "sync_counters" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL,
	"mutation_id" uuid,
	"record_bytes" bigint DEFAULT 0 NOT NULL,
	"photo_bytes" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "weekly_summaries" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"week_start" date NOT NULL,
	"sent_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "premium_grants" ADD CONSTRAINT "premium_grants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "store_subscriptions" ADD CONSTRAINT "store_subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "food_embeddings" ADD CONSTRAINT "food_embeddings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_deletions" ADD CONSTRAINT "photo_deletions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "metered_requests" ADD CONSTRAINT "metered_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usage_counters" ADD CONSTRAINT "usage_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_commits" ADD CONSTRAINT "sync_commits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_counters" ADD CONSTRAINT "sync_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weekly_summaries" ADD CONSTRAINT "weekly_summaries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_attempts_email_hmac_created_at_index" ON "auth_attempts" USING btree ("email_hmac","created_at");--> statement-breakpoint
CREATE INDEX "auth_attempts_ip_hmac_created_at_index" ON "auth_attempts" USING btree ("ip_hmac","created_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "store_subscriptions_user_id_index" ON "store_subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "food_embeddings_user_id_corrected_at_index" ON "food_embeddings" USING btree ("user_id","corrected_at");--> statement-breakpoint
CREATE INDEX "food_embeddings_expires_at_index" ON "food_embeddings" USING btree ("expires_at") WHERE "food_embeddings"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "photo_deletions_delete_at_index" ON "photo_deletions" USING btree ("delete_at");--> statement-breakpoint
CREATE UNIQUE INDEX "metered_requests_user_id_kind_idempotency_key_index" ON "metered_requests" USING btree ("user_id","kind","idempotency_key");--> statement-breakpoint
CREATE INDEX "records_user_id_version_index" ON "records" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "records_user_id_type_local_date_index" ON "records" USING btree ("user_id","type","local_date");