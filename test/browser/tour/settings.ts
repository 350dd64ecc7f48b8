export const stops = [{ name: 'home', as: 'freshPatient', go: async () => {} }];
