import { randomUUID } from 'node:crypto';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { FAULTS } from '../../dev/fake-api/faults';
import { createDraft, listDraftFiles } from '../../services/drafts/run-draft';
import { ignoreFailure } from '../../services/json-storage';
import { createMemoryDevice } from '../support/memory-device';
import { importPhoto, setDraftAnswer } from '../support/sync-fixtures';
import { AppProcess } from './app-process';
import { ITEM_INDEXES } from './backends';
import { ManualClock } from './manual-clock';
import { ManualNetwork } from './manual-network';

/** The first attempt and its five retries. */
const MAX_ATTEMPT_COUNT = 6;
const MAX_RETRY_DELAY_MS = 16_000;

/** One phone shared by two authors. Each step of a schedule names one of these methods. */
export class Simulation {
  device = createMemoryDevice();
  authorIndex = 0;
  /** The runs whose submit resolved, in the form that `listStoredRuns` returns. */
  acceptedRuns = [];
  /** The entry of every draft on which Submit was pressed, accepted or not. */
  submittedEntries = new Set();

  constructor(backend) {
    this.backend = backend;
    this.network = new ManualNetwork(backend.adapter);
    this.clock = new ManualClock(backend.nowMs);
    this.device.pickedBytes = backend.photoBytes;
  }

  async runSchedule(steps) {
    await this.restartProcess();
    for (const [methodName, ...args] of steps) {
      await this[methodName](...args);
      await flushPromises();
      // The engine starts a submitted run's request from a zero-delay timer.
      this.clock.advance(0);
      if (this.process.isSessionRejected) this.switchUser();
      await flushPromises();
      if (this.process.isKilled) await this.restartProcess();
    }
  }

  /** Clears the faults and sends each author's queue. Returns the runs that are still unsent. */
  async drainQueues() {
    this.device.isStorageFull = false;
    this.process.remainingWriteCount = Infinity;
    await this.deliverAllRequests();
    this.setOnline(false);
    this.setOnline(true);
    await this.deliverAllRequests();
    const firstQueue = this.process.queue;
    this.switchUser();
    await this.deliverAllRequests();
    return [...firstQueue, ...this.process.queue].filter(run => run.syncState !== 'synced');
  }

  async deliverAllRequests() {
    await flushPromises();
    while (this.network.pendingRequests.length > 0) {
      await this.network.deliverRequest(0);
      await flushPromises();
    }
  }

  /** The entry is a text answer unique to the draft, which identifies it whatever its run id. */
  openDraft(taskIndex) {
    const task = this.backend.tasks[taskIndex];
    const savedDraft = this.process.session.drafts.findDraft(task.id);
    const entry = `${this.getAuthor().id} ${randomUUID()}`;
    return (
      savedDraft ??
      setDraftAnswer(createDraft(randomUUID(), task, 'F'), ITEM_INDEXES.entry, { text: entry })
    );
  }

  getAuthor() {
    return this.backend.authors[this.authorIndex];
  }

  // A user's actions are not awaited, because they never finish in a killed process.

  enterReading(taskIndex, reading) {
    const draft = setDraftAnswer(this.openDraft(taskIndex), ITEM_INDEXES.reading, {
      text: String(reading),
      correctiveNote: 'Moved the food',
    });
    void ignoreFailure(this.process.session.drafts.saveDraft(draft));
    return draft;
  }

  takePhoto(taskIndex) {
    const { device, session } = this.process;
    const draft = this.openDraft(taskIndex);
    const savePhoto = photo =>
      session.drafts.saveDraft(setDraftAnswer(draft, ITEM_INDEXES.photo, { photo }));
    void ignoreFailure(importPhoto(device).then(savePhoto));
  }

  attachFile(taskIndex) {
    const { device, session } = this.process;
    const draft = this.openDraft(taskIndex);
    const saveFile = file => session.drafts.saveDraft({ ...draft, extraFiles: [file] });
    void ignoreFailure(importPhoto(device).then(saveFile));
  }

  submitRun(taskIndex, reading) {
    const draft = this.enterReading(taskIndex, reading);
    const entry = draft.answers[draft.task.items[ITEM_INDEXES.entry].id].text;
    const run = {
      entry,
      reading,
      authorId: this.getAuthor().id,
      fileIds: listDraftFiles(draft)
        .map(file => file.id)
        .sort(),
    };
    this.submittedEntries.add(entry);
    const submission = this.process.session.submitDraft(
      draft,
      new Date(this.clock.now()).toISOString(),
    );
    void ignoreFailure(submission.then(() => this.acceptedRuns.push(run)));
  }

  switchUser() {
    this.authorIndex = 1 - this.authorIndex;
    void this.process.startSession(this.getAuthor());
  }

  async restartProcess() {
    if (this.process) this.process.isKilled = true;
    const { device, network, clock } = this;
    this.process = new AppProcess({ apiUrl: this.backend.apiUrl, device, network, clock });
    await this.process.startSession(this.getAuthor());
  }

  killAfterWrites(writeCount) {
    this.process.remainingWriteCount = writeCount;
  }

  deliverRequest(index, faultName) {
    return this.network.deliverRequest(index, FAULTS[faultName]);
  }

  timeOutRequest(index) {
    this.network.timeOutRequest(index);
  }

  async failAllRetries(faultName) {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
      const { length } = this.network.pendingRequests;
      for (let count = 0; count < length; count += 1) await this.deliverRequest(0, faultName);
      await flushPromises();
      this.advanceClock(MAX_RETRY_DELAY_MS);
      await flushPromises();
    }
  }

  advanceClock(durationMs) {
    this.clock.advance(durationMs);
  }

  setOnline(isOnline) {
    this.device.setOnline(isOnline);
  }

  setStorageFull(isStorageFull) {
    this.device.isStorageFull = isStorageFull;
  }

  changeTemplate(taskIndex, change) {
    return this.backend.changeTemplate(taskIndex, change);
  }
}
