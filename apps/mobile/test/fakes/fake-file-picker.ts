export class FakeFilePicker {}
