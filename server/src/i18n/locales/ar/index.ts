import assistant from './assistant.json';
import mail from './mail.json';
import report from './report.json';

export const ar = { assistant, mail, report };
