CREATE TABLE `custom_tags` (
	`name` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text NOT NULL,
	`date` text NOT NULL,
	`slot` text NOT NULL,
	`pain` integer,
	`fatigue` integer,
	`fog` integer,
	`sleep_quality` integer,
	`sleep_hours` real,
	`regions` text NOT NULL,
	`tags` text NOT NULL,
	`note` text,
	`bad_day` integer NOT NULL,
	`filled` text NOT NULL,
	`edited_at` text NOT NULL,
	`source` text NOT NULL,
	`created_at` integer NOT NULL,
	PRIMARY KEY(`date`, `slot`)
);
--> statement-breakpoint
CREATE TABLE `skip_days` (
	`date` text PRIMARY KEY NOT NULL,
	`reason` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `erasures` (
	`erased_at` integer PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pressure_days` (
	`date` text PRIMARY KEY NOT NULL,
	`min_hpa` real,
	`max_hpa` real,
	`swing_hpa` real NOT NULL,
	`fetched_at` integer,
	`forecast_location_key` text
);
--> statement-breakpoint
CREATE TABLE `body_signals` (
	`date` text PRIMARY KEY NOT NULL,
	`hrv_ms` real,
	`hrv_method` text,
	`resting_hr` real,
	`steps` integer
);
