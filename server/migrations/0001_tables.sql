CREATE TYPE "public"."assistant_token_kind" AS ENUM('code', 'access', 'refresh');--> statement-breakpoint
CREATE TYPE "public"."challenge_purpose" AS ENUM('sign_in', 'password_change');--> statement-breakpoint
CREATE TYPE "public"."list_kind" AS ENUM('city', 'trip', 'date_night', 'weekend', 'custom');--> statement-breakpoint
CREATE TYPE "public"."visit_state" AS ENUM('want', 'visited');--> statement-breakpoint
CREATE TYPE "public"."source_kind" AS ENUM('video_link', 'screenshot');--> statement-breakpoint
CREATE TYPE "public"."source_platform" AS ENUM('tiktok_like', 'reels_like', 'tube_like', 'other');--> statement-breakpoint
CREATE TYPE "public"."source_status" AS ENUM('queued', 'processing', 'needs_review', 'needs_correction', 'saved', 'no_place', 'failed');--> statement-breakpoint
CREATE TYPE "public"."trip_origin" AS ENUM('assistant', 'manual');--> statement-breakpoint
CREATE TYPE "public"."plan_tier" AS ENUM('none', 'weekly', 'monthly', 'yearly');--> statement-breakpoint
CREATE TYPE "public"."area_kind" AS ENUM('city', 'neighborhood');--> statement-breakpoint
CREATE TYPE "public"."venue_key_kind" AS ENUM('name', 'part', 'phonetic', 'address');--> statement-breakpoint
CREATE TABLE "assistant_clients" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"redirect_uris" text[] NOT NULL,
	"was_approved" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assistant_connections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"redirect_uri" text NOT NULL,
	"code_challenge" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_used_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "assistant_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"connection_id" uuid NOT NULL,
	"kind" "assistant_token_kind" NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"redeemed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "auth_challenges" (
	"email" text NOT NULL,
	"purpose" "challenge_purpose" NOT NULL,
	"code_hash" text,
	"code_expires_at" timestamp with time zone,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp with time zone,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "auth_challenges_email_purpose_pk" PRIMARY KEY("email","purpose")
);
--> statement-breakpoint
CREATE TABLE "auth_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"subject" text NOT NULL,
	"rule_name" text NOT NULL,
	"request_count" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL,
	CONSTRAINT "rate_limits_subject_rule_name_pk" PRIMARY KEY("subject","rule_name")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"transaction_id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"redeemed_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "files" (
	"key" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "guide_places" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"guide_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"external_ref" text,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"address" text,
	"cuisine" text,
	"tip" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "guide_unlocks" (
	"user_id" uuid NOT NULL,
	"guide_id" uuid NOT NULL,
	"purchased_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "guide_unlocks_user_id_guide_id_pk" PRIMARY KEY("user_id","guide_id")
);
--> statement-breakpoint
CREATE TABLE "guides" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"price_id" text NOT NULL,
	"price_amount" numeric(12, 3) NOT NULL,
	"price_currency" text NOT NULL,
	"title" text NOT NULL,
	"creator" text NOT NULL,
	"description" text NOT NULL,
	"cover_cuisines" text[] NOT NULL,
	"place_count" integer NOT NULL,
	"published_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "guides_priceId_unique" UNIQUE("price_id")
);
--> statement-breakpoint
CREATE TABLE "list_places" (
	"list_id" uuid NOT NULL,
	"place_id" uuid NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "list_places_list_id_place_id_pk" PRIMARY KEY("list_id","place_id")
);
--> statement-breakpoint
CREATE TABLE "lists" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"kind" "list_kind" NOT NULL,
	"share_slug" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "lists_shareSlug_unique" UNIQUE("share_slug")
);
--> statement-breakpoint
CREATE TABLE "place_sources" (
	"place_id" uuid NOT NULL,
	"source_id" uuid NOT NULL,
	CONSTRAINT "place_sources_place_id_source_id_pk" PRIMARY KEY("place_id","source_id")
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"external_ref" text,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"address" text,
	"neighborhood" text,
	"city" text,
	"category" text,
	"cuisine" text,
	"website" text,
	"opening_hours" text,
	"visit_state" "visit_state" DEFAULT 'want' NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sources" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "sources_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" "source_kind" NOT NULL,
	"url" text,
	"platform" "source_platform",
	"video_id" text,
	"image_key" uuid,
	"thumbnail_key" uuid,
	"status" "source_status" DEFAULT 'queued' NOT NULL,
	"step" text,
	"error_code" text,
	"clues" jsonb,
	"match" jsonb,
	"counted_in_quota" boolean DEFAULT false NOT NULL,
	"job_name" text,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"retry_count" integer DEFAULT 0 NOT NULL,
	"heartbeat_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sources_imageKey_unique" UNIQUE("image_key")
);
--> statement-breakpoint
CREATE TABLE "trip_documents" (
	"trip_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"file_key" uuid NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "trip_documents_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
CREATE TABLE "trip_flights" (
	"trip_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"carrier" text NOT NULL,
	"flight_no" text NOT NULL,
	"depart_airport_code" text,
	"depart_date" date,
	"depart_time" text,
	"arrive_airport_code" text,
	"arrive_date" date,
	"arrive_time" text,
	"note" text NOT NULL,
	CONSTRAINT "trip_flights_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
CREATE TABLE "trip_hotels" (
	"trip_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"hotel_name" text NOT NULL,
	"address" text,
	"lat" double precision,
	"lon" double precision,
	"check_in_date" date,
	"check_in_time" text,
	"check_out_date" date,
	"check_out_time" text,
	"note" text NOT NULL,
	CONSTRAINT "trip_hotels_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
CREATE TABLE "trip_stops" (
	"trip_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"date" date NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"address" text,
	"lat" double precision,
	"lon" double precision,
	"is_approximate" boolean NOT NULL,
	"external_ref" text,
	"place_id" uuid,
	"time" text,
	"note" text NOT NULL,
	CONSTRAINT "trip_stops_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"destination" text,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"imported_from" "trip_origin" NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"plan_tier" "plan_tier" DEFAULT 'none' NOT NULL,
	"plan_expires_at" timestamp with time zone,
	"quota_month" text NOT NULL,
	"quota_used" integer DEFAULT 0 NOT NULL,
	"sources_version" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "area_keys" (
	"key" text NOT NULL,
	"area_id" text NOT NULL,
	CONSTRAINT "area_keys_key_area_id_pk" PRIMARY KEY("key","area_id")
);
--> statement-breakpoint
CREATE TABLE "areas" (
	"id" text PRIMARY KEY NOT NULL,
	"kind" "area_kind" NOT NULL,
	"name" text NOT NULL,
	"city" text,
	"country_code" text,
	"region_code" text,
	"population" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"radius_meters" integer NOT NULL,
	"is_covered" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "publishers" (
	"id" text PRIMARY KEY NOT NULL,
	"attribution" text
);
--> statement-breakpoint
CREATE TABLE "venue_keys" (
	"kind" "venue_key_kind" NOT NULL,
	"key" text NOT NULL,
	"lat" real NOT NULL,
	"lon" real NOT NULL,
	"venue_id" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "venues" (
	"id" integer PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "venues_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"external_ref" text NOT NULL,
	"name" text NOT NULL,
	"aliases" text[] NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"address" text,
	"city" text,
	"category" text,
	"cuisine" text,
	"website" text,
	"opening_hours" text,
	CONSTRAINT "venues_externalRef_unique" UNIQUE("external_ref")
);
--> statement-breakpoint
ALTER TABLE "assistant_connections" ADD CONSTRAINT "assistant_connections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistant_connections" ADD CONSTRAINT "assistant_connections_client_id_assistant_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."assistant_clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistant_tokens" ADD CONSTRAINT "assistant_tokens_connection_id_assistant_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."assistant_connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guide_places" ADD CONSTRAINT "guide_places_guide_id_guides_id_fk" FOREIGN KEY ("guide_id") REFERENCES "public"."guides"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guide_unlocks" ADD CONSTRAINT "guide_unlocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guide_unlocks" ADD CONSTRAINT "guide_unlocks_guide_id_guides_id_fk" FOREIGN KEY ("guide_id") REFERENCES "public"."guides"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "list_places" ADD CONSTRAINT "list_places_list_id_lists_id_fk" FOREIGN KEY ("list_id") REFERENCES "public"."lists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "list_places" ADD CONSTRAINT "list_places_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lists" ADD CONSTRAINT "lists_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "place_sources" ADD CONSTRAINT "place_sources_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "place_sources" ADD CONSTRAINT "place_sources_source_id_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."sources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sources" ADD CONSTRAINT "sources_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sources" ADD CONSTRAINT "sources_image_key_files_key_fk" FOREIGN KEY ("image_key") REFERENCES "public"."files"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sources" ADD CONSTRAINT "sources_thumbnail_key_files_key_fk" FOREIGN KEY ("thumbnail_key") REFERENCES "public"."files"("key") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_documents" ADD CONSTRAINT "trip_documents_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_documents" ADD CONSTRAINT "trip_documents_file_key_files_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."files"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_flights" ADD CONSTRAINT "trip_flights_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_hotels" ADD CONSTRAINT "trip_hotels_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_stops" ADD CONSTRAINT "trip_stops_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_stops" ADD CONSTRAINT "trip_stops_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "assistant_connections_user_id_index" ON "assistant_connections" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "assistant_connections_client_id_index" ON "assistant_connections" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "assistant_tokens_connection_id_index" ON "assistant_tokens" USING btree ("connection_id");--> statement-breakpoint
CREATE INDEX "assistant_tokens_expires_at_index" ON "assistant_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "auth_tokens_user_id_index" ON "auth_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "auth_tokens_expires_at_index" ON "auth_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "files_user_id_index" ON "files" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "guide_places_guide_id_position_index" ON "guide_places" USING btree ("guide_id","position");--> statement-breakpoint
CREATE INDEX "guide_unlocks_guide_id_index" ON "guide_unlocks" USING btree ("guide_id");--> statement-breakpoint
CREATE INDEX "list_places_place_id_index" ON "list_places" USING btree ("place_id");--> statement-breakpoint
CREATE INDEX "lists_user_id_index" ON "lists" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "place_sources_source_id_index" ON "place_sources" USING btree ("source_id");--> statement-breakpoint
CREATE INDEX "places_user_id_id_index" ON "places" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "places_user_id_name_key_index" ON "places" USING btree ("user_id","name_key");--> statement-breakpoint
CREATE UNIQUE INDEX "places_user_id_external_ref_index" ON "places" USING btree ("user_id","external_ref");--> statement-breakpoint
CREATE INDEX "sources_user_id_sequence_number_index" ON "sources" USING btree ("user_id","sequence_number");--> statement-breakpoint
CREATE INDEX "sources_user_id_status_index" ON "sources" USING btree ("user_id","status");--> statement-breakpoint
CREATE INDEX "sources_user_id_video_id_index" ON "sources" USING btree ("user_id","video_id");--> statement-breakpoint
CREATE INDEX "sources_thumbnail_key_index" ON "sources" USING btree ("thumbnail_key");--> statement-breakpoint
CREATE INDEX "sources_active_job_index" ON "sources" USING btree ("job_name") WHERE job_name IS NOT NULL;--> statement-breakpoint
CREATE INDEX "sources_quota_blocked_index" ON "sources" USING btree ("user_id") WHERE error_code = 'quota_exceeded';--> statement-breakpoint
CREATE INDEX "trip_documents_file_key_index" ON "trip_documents" USING btree ("file_key");--> statement-breakpoint
CREATE INDEX "trip_stops_place_id_index" ON "trip_stops" USING btree ("place_id");--> statement-breakpoint
CREATE INDEX "trips_user_id_index" ON "trips" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "areas_kind_lat_lon_index" ON "areas" USING btree ("kind","lat","lon");--> statement-breakpoint
CREATE INDEX "venue_keys_lookup_index" ON "venue_keys" USING btree ("kind","key" text_pattern_ops,"lat","lon","venue_id");--> statement-breakpoint
CREATE INDEX "venue_keys_venue_id_index" ON "venue_keys" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "venues_lat_lon_index" ON "venues" USING btree ("lat","lon");