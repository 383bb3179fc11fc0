export class FakeNotificationScheduler {}
