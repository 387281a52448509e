import type { TestPhone } from '../createTestPhone';

/** Runs `action` once the next backup has read its snapshot. */
export function runDuringUpload(phone: TestPhone, action: () => Promise<unknown>): void {
  const { put } = phone.services.cloudDrive;
  jest.spyOn(phone.services.cloudDrive, 'put').mockImplementationOnce(async (name, bytes) => {
    await action();
    return put(name, bytes);
  });
}
