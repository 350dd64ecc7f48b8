import assistant from './assistant.json';
import mail from './mail.json';
import report from './report.json';

export const de = { assistant, mail, report };
