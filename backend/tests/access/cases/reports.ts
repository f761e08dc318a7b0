const READ = { who: 'member', plan: 'read' };

export const cases = { getCreatorsCsv: READ, getAgentsCsv: READ, getMonthWorkbook: READ };
