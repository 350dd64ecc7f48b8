import assistant from './assistant.json';
import mail from './mail.json';
import report from './report.json';

export const fr = { assistant, mail, report };
