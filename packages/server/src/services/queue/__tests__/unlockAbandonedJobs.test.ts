import { describe, expect, it } from 'vitest';
import { dependencies, sentMails } from '../../../__tests__/support/testServer';
import {
  createPetPost,
  createSightingFields,
  createUpdate,
} from '../../../__tests__/support/updateFactories';
import { unlockAbandonedJobs } from '../unlockAbandonedJobs';

describe('unlockAbandonedJobs', () => {
  it('unlocks the mail queue after a process was killed during a job’s last attempt', async () => {
    await dependencies.pool.query(`
      select graphile_worker.add_job('mail_pet_author', queue_name => 'mail');
      update graphile_worker._private_jobs
      set attempts = max_attempts, locked_by = 'killed', locked_at = now() - interval '2 minutes'
      where job_queue_id is not null;
      update graphile_worker._private_job_queues
      set locked_by = 'killed', locked_at = now() - interval '2 minutes';
    `);
    await createUpdate(await createPetPost('lost'), createSightingFields());

    await unlockAbandonedJobs(dependencies);

    await expect.poll(() => sentMails).toHaveLength(1);
  });
});
