// Sets a server process's clock back by CLOCK_LAG_MS, so that a test need not
// wait a whole minute for the next scheduled job.

const SystemDate = Date;
const getNow = () => SystemDate.now() - Number(process.env.CLOCK_LAG_MS);

globalThis.Date = class extends SystemDate {
  static now = getNow;

  constructor(...args) {
    super(...(args.length > 0 ? args : [getNow()]));
  }
};
