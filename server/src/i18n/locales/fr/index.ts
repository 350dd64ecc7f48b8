import assistant from './assistant.json';
import mail from './mail.json';

export const fr = { assistant, mail };
