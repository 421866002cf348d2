CREATE TABLE `brief_usage` (
	`month` text PRIMARY KEY NOT NULL,
	`used` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `briefs` (
	`id` text PRIMARY KEY NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`summary` text NOT NULL,
	`questions` text NOT NULL,
	`changes` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `briefs_created_at` ON `briefs` (`created_at`);--> statement-breakpoint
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
CREATE TABLE `drained_commands` (
	`id` text PRIMARY KEY NOT NULL,
	`drained_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `drained_commands_drained_at` ON `drained_commands` (`drained_at`);--> statement-breakpoint
CREATE TABLE `erasures` (
	`erased_at` integer PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `goals` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`medication_id` text,
	FOREIGN KEY (`medication_id`) REFERENCES `medications`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `early_step_counts` (
	`date` text PRIMARY KEY NOT NULL,
	`steps` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `experiments` (
	`id` text PRIMARY KEY NOT NULL,
	`tag` text NOT NULL,
	`metric` text NOT NULL,
	`start_date` text NOT NULL,
	`abandoned_on` text
);
--> statement-breakpoint
CREATE TABLE `flare_helped_tags` (
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`tag` text NOT NULL,
	PRIMARY KEY(`start_date`, `end_date`, `tag`)
);
--> statement-breakpoint
CREATE TABLE `flare_marks` (
	`date` text NOT NULL,
	`kind` text NOT NULL,
	PRIMARY KEY(`date`, `kind`)
);
--> statement-breakpoint
CREATE TABLE `insight_notices` (
	`kind` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`deliver_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `measurement_types` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`has_second_value` integer NOT NULL,
	`daily_aggregation` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `measurements` (
	`id` text PRIMARY KEY NOT NULL,
	`type_id` text NOT NULL,
	`date` text NOT NULL,
	`value` real NOT NULL,
	`value2` real,
	`at` integer NOT NULL,
	FOREIGN KEY (`type_id`) REFERENCES `measurement_types`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `measurements_type_date` ON `measurements` (`type_id`,`date`,`at`);--> statement-breakpoint
CREATE TABLE `courses` (
	`id` text PRIMARY KEY NOT NULL,
	`medication_id` text NOT NULL,
	`dose` text NOT NULL,
	`schedule` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	`tracked_from` text NOT NULL,
	`stop_time` text,
	`stop_reason` text,
	FOREIGN KEY (`medication_id`) REFERENCES `medications`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `courses_medication_start` ON `courses` (`medication_id`,`start_date`);--> statement-breakpoint
CREATE TABLE `dose_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`medication_id` text NOT NULL,
	`date` text NOT NULL,
	`scheduled_time` text,
	`status` text NOT NULL,
	`dose` text NOT NULL,
	`taken_at` integer NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	FOREIGN KEY (`medication_id`) REFERENCES `medications`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `dose_logs_dose` ON `dose_logs` (`medication_id`,`date`,`scheduled_time`);--> statement-breakpoint
CREATE TABLE `medications` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`remind` integer NOT NULL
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
CREATE TABLE `questionnaire_drafts` (
	`type` text PRIMARY KEY NOT NULL,
	`answers` text NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `questionnaire_results` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`answers` text NOT NULL,
	`date` text NOT NULL,
	`taken_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `questionnaire_results_type_date` ON `questionnaire_results` (`type`,`date`,`taken_at`);--> statement-breakpoint
CREATE TABLE `body_signals` (
	`date` text PRIMARY KEY NOT NULL,
	`hrv_ms` real,
	`hrv_method` text,
	`resting_hr` real,
	`steps` integer
);
--> statement-breakpoint
CREATE TABLE `visit_drafts` (
	`id` integer PRIMARY KEY NOT NULL,
	`questions` text,
	`changes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `visits` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`questions` text NOT NULL,
	`changes` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `visits_date` ON `visits` (`date`,`created_at`);