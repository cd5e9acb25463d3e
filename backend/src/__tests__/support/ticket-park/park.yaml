name: Ticket Park
timeZone: America/Los_Angeles
