"""Collaborators that record their calls."""


class RecordingJobQueue:
    def __init__(self):
        self.sign_in_codes_by_email = {}
        self.notification_job_count = 0

    def enqueue_sign_in_email(self, *, email, code):
        self.sign_in_codes_by_email[email] = code

    def enqueue_notification_emails(self):
        self.notification_job_count += 1
