import assistant from './assistant.json';
import mail from './mail.json';

export const es = { assistant, mail };
