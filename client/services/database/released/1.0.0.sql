-- A phone's database as release 1.0.0 wrote it. Never edit this file.
CREATE TABLE preferences (
  name TEXT PRIMARY KEY,
  value TEXT NOT NULL
);
CREATE TABLE device_profiles (
  profile_id TEXT PRIMARY KEY,
  data TEXT NOT NULL
);
CREATE TABLE records (
  profile_id TEXT NOT NULL REFERENCES device_profiles ON DELETE CASCADE,
  id TEXT NOT NULL,
  collection TEXT NOT NULL,
  date TEXT,
  data TEXT NOT NULL,
  PRIMARY KEY (profile_id, id)
);
CREATE INDEX records_by_date ON records (profile_id, date);
CREATE TABLE mutations (
  sequence INTEGER PRIMARY KEY,
  profile_id TEXT NOT NULL REFERENCES device_profiles ON DELETE CASCADE,
  id TEXT NOT NULL UNIQUE,
  mutation TEXT NOT NULL,
  outcome TEXT NOT NULL
);
PRAGMA user_version = 1;
INSERT INTO preferences VALUES ('reminderLeadMinutes', '30');
INSERT INTO device_profiles VALUES ('emma', '{"profileId":"emma","accountId":"account","lastUsedAtMs":0,"inboxReadAtMs":0,"dismissedPromptIds":[],"revision":1,"backfill":null,"clockOffsetMs":0,"isQueueBlocked":false}');
INSERT INTO records VALUES ('emma', 'maple', 'barn', NULL, '{"trialEndsAt":"2027-01-23T13:00:00.000Z","accessEndsAt":"2027-01-23T13:00:00.000Z","subscriptionActive":false,"subscriptionExpiresAt":null,"id":"maple","updatedAt":"2027-01-10T13:00:00.000Z","ownerProfileId":"owner","name":"Maple Stables","description":"","websiteUrl":null,"locale":"Hudson Valley, NY","timeZone":"America/New_York","categoryIds":["jumping"],"categoryNames":["Jumping"],"coverPhotoId":null,"listed":false,"state":"trial","joinCode":"K7M4QX"}');
INSERT INTO records VALUES ('emma', '4c17153d-17a4-4fd5-b739-0ae6e9db8fc1', 'barnHours', NULL, '{"id":"4c17153d-17a4-4fd5-b739-0ae6e9db8fc1","barnId":"maple","updatedAt":"2027-01-10T13:00:00.000Z","weekly":[{"weekday":0,"start":"07:00","end":"20:00"},{"weekday":1,"start":"07:00","end":"20:00"},{"weekday":2,"start":"07:00","end":"20:00"},{"weekday":3,"start":"07:00","end":"20:00"},{"weekday":4,"start":"07:00","end":"20:00"},{"weekday":5,"start":"07:00","end":"20:00"},{"weekday":6,"start":"07:00","end":"20:00"}],"cancellationNoticeHours":0}');
INSERT INTO records VALUES ('emma', 'd49c2124-8cc7-407f-a02a-0ba1e0d1d1cc', 'trainerDefaults', NULL, '{"id":"d49c2124-8cc7-407f-a02a-0ba1e0d1d1cc","barnId":"maple","updatedAt":"2027-01-10T13:00:00.000Z","weekly":[{"weekday":1,"start":"09:00","end":"17:00"},{"weekday":2,"start":"09:00","end":"17:00"},{"weekday":3,"start":"09:00","end":"17:00"},{"weekday":4,"start":"09:00","end":"17:00"},{"weekday":5,"start":"09:00","end":"17:00"},{"weekday":6,"start":"09:00","end":"17:00"}],"slotMinutes":60,"horsesPerDay":4}');
INSERT INTO records VALUES ('emma', 'owner', 'profiles', NULL, '{"id":"owner","barnId":"maple","updatedAt":"2027-01-10T13:00:00.000Z","trialEndsAt":null,"accessEndsAt":null,"subscriptionActive":false,"subscriptionExpiresAt":null,"accountId":"account","role":"barn","displayName":"Maple Stables","offersLessons":false,"offersTraining":false,"state":"active","faceToFace":false,"coveredByBarn":false,"linkedFromProfileId":null}');
INSERT INTO records VALUES ('emma', 'sarah', 'profiles', NULL, '{"id":"sarah","barnId":"maple","updatedAt":"2027-01-10T13:00:00.000Z","trialEndsAt":"2027-01-23T13:00:00.000Z","accessEndsAt":"2027-01-23T13:00:00.000Z","subscriptionActive":false,"subscriptionExpiresAt":null,"accountId":"account","role":"trainer","displayName":"Sarah Cole","offersLessons":true,"offersTraining":true,"state":"active","faceToFace":false,"coveredByBarn":false,"linkedFromProfileId":null}');
INSERT INTO records VALUES ('emma', 'emma', 'profiles', NULL, '{"id":"emma","barnId":"maple","updatedAt":"2027-01-10T13:00:00.000Z","trialEndsAt":"2027-01-23T13:00:00.000Z","accessEndsAt":"2027-01-23T13:00:00.000Z","subscriptionActive":false,"subscriptionExpiresAt":null,"accountId":"account","role":"client","displayName":"Emma Ward","offersLessons":false,"offersTraining":false,"state":"active","faceToFace":false,"coveredByBarn":false,"linkedFromProfileId":null}');
INSERT INTO records VALUES ('emma', 'dcf97772-64b6-4cba-b98d-78043b930edc', 'assignments', NULL, '{"id":"dcf97772-64b6-4cba-b98d-78043b930edc","barnId":"maple","updatedAt":"2027-01-10T13:00:00.000Z","clientProfileId":"emma","trainerProfileId":"sarah"}');
INSERT INTO records VALUES ('emma', 'jumping', 'categories', NULL, '{"id":"jumping","barnId":null,"name":"Jumping"}');
INSERT INTO records VALUES ('emma', '499f722c-e135-42d4-841c-62e1b273d379', 'trainerHours', NULL, '{"id":"499f722c-e135-42d4-841c-62e1b273d379","barnId":"maple","updatedAt":"2027-01-10T13:00:00.000Z","trainerProfileId":"sarah","weekly":[{"weekday":1,"start":"09:00","end":"17:00"},{"weekday":2,"start":"09:00","end":"17:00"},{"weekday":3,"start":"09:00","end":"17:00"},{"weekday":4,"start":"09:00","end":"17:00"},{"weekday":5,"start":"09:00","end":"17:00"},{"weekday":6,"start":"09:00","end":"17:00"}],"slotMinutes":60}');
INSERT INTO records VALUES ('emma', 'd18f1ac3-309c-48a5-89c8-566a2ccce061', 'horseLimits', NULL, '{"id":"d18f1ac3-309c-48a5-89c8-566a2ccce061","barnId":"maple","updatedAt":"2027-01-10T13:00:00.000Z","trainerProfileId":"sarah","perDay":4}');
INSERT INTO records VALUES ('emma', 'arena', 'venues', NULL, '{"id":"arena","barnId":"maple","updatedAt":"2027-01-10T13:00:00.000Z","name":"Main arena","capacity":6,"offSite":false,"isDeleted":false}');
INSERT INTO records VALUES ('emma', '3d66704c-6eec-4468-9580-7537bdc167cb', 'horses', NULL, '{"id":"3d66704c-6eec-4468-9580-7537bdc167cb","barnId":"maple","updatedAt":"2027-01-10T13:00:00.000Z","ownerProfileId":"emma","name":"Juniper","notes":"","assignedTrainerId":null,"maxLessonsPerDay":null,"photoId":null}');
INSERT INTO records VALUES ('emma', 'lesson', 'bookings', '2027-01-12', '{"id":"lesson","barnId":"maple","updatedAt":"2027-01-10T13:00:00.000Z","state":"booked","trainerProfileId":"sarah","categoryId":"jumping","venueId":"arena","offSiteText":null,"date":"2027-01-12","start":"10:00","end":"11:00","seriesId":null,"repeatWeeks":null,"cancellationReason":null,"conflictCode":null,"kind":"lesson","clientProfileId":"emma","createdBy":"emma","note":"","attendance":null,"horseId":null,"horseName":null,"groupClassId":null,"groupClassTitle":null,"cancelledAt":null,"cancelledBy":null,"isLateCancellation":false}');
INSERT INTO records VALUES ('emma', '833bde00-b5d5-4dca-9227-0099382784b8', 'groupClasses', '2027-01-12', '{"id":"833bde00-b5d5-4dca-9227-0099382784b8","barnId":"maple","updatedAt":"2027-01-10T13:00:00.000Z","state":"booked","trainerProfileId":"sarah","categoryId":"jumping","venueId":"arena","offSiteText":null,"date":"2027-01-12","start":"14:00","end":"15:00","seriesId":null,"repeatWeeks":null,"cancellationReason":null,"conflictCode":null,"title":"Pony club","capacity":4}');
INSERT INTO mutations VALUES (1, 'emma', '92a94923-abbe-43ea-9915-e7cd73ac1788', '{"type":"updateBookingNote","payload":{"bookingId":"lesson","note":"Not sent before the update"},"id":"92a94923-abbe-43ea-9915-e7cd73ac1788","updatedAt":"2027-01-11T13:00:00.000Z"}', 'null');
