import { onlineManager } from '@tanstack/react-query';
import { useSessionStore } from '../../src/stores/sessionStore';
import { ApiError } from '../../src/utils/apiError';

/** Marks the app offline and throws, as apiClient does for a request that gets no response. */
export function failAsUnreachable() {
  onlineManager.setOnline(false);
  throw new ApiError({ code: 'unreachable', detail: 'Network Error' });
}

/** The other side of the offline queue: it keeps one record per client id. */
export class FakeQueueServer {
  records = [];
  sendItem = jest.fn(async (item, photoUrls) => this.storeRecord(item, photoUrls));
  uploadPhoto = jest.fn(async file => `/uploads/${file.name}`);
  findRecord = jest.fn(async clientId => this.records.find(record => record.clientId === clientId));
  cancelRecord = jest.fn(async () => true);

  storeRecord({ clientId, payload }, photoUrls = []) {
    const isReplay = this.records.some(record => record.clientId === clientId);
    if (!isReplay) {
      const { accessToken } = useSessionStore.getState();
      this.records.push({ ...payload, id: `record-${clientId}`, clientId, photoUrls, accessToken });
    }
    return { record: this.records.find(record => record.clientId === clientId), isReplay };
  }

  listTexts() {
    return this.records.map(record => record.text);
  }

  listUploadAttempts() {
    return this.uploadPhoto.mock.calls.map(([file]) => file.name);
  }

  rejectNextItem(problem) {
    this.sendItem.mockRejectedValueOnce(new ApiError({ code: 'rejected', ...problem }));
  }

  dropNextResponse() {
    this.sendItem.mockImplementationOnce(async item => {
      this.storeRecord(item);
      failAsUnreachable();
    });
  }

  /** Holds the next item's request. Returns a function that lets it succeed. */
  holdNextItem() {
    let releaseItem;
    const released = new Promise(resolve => (releaseItem = resolve));
    this.sendItem.mockImplementationOnce(item => released.then(() => this.storeRecord(item)));
    return releaseItem;
  }
}
