"""What devices print beside their numbers."""
MARK_WORDS = {
    'pulse': ['PULSE', 'PUL', 'Pulse', 'PUL/min', 'PULSE/min', '/min', 'PR', 'PRbpm', 'bpm',
              'BPM', 'PR bpm', 'PULS', 'PUL.'],
    'mg/dL': ['mg/dL', 'mg/dl'],
    'mmol/L': ['mmol/L', 'mmol/l'],
    'kg': ['kg', 'kg', 'KG', 'Kg'],
    'lb': ['lb', 'lb', 'LB', 'Lb', 'lbs'],
    'degrees': ['°C', '°F'],
    'oxygen': ['SpO2', '%SpO2', 'SpO2%', 'SPO2'],
    'foreign': ['kPa', 'st', 'ST', 'oz', 'BMI', 'kcal'],
}
SCREEN_WORDS = [
    'AM', 'PM', 'MEM', 'M', 'AVG', 'mem', 'CODE', 'DAY', 'OK', 'SET', 'No.', 'DATE', 'TIME', 'IHB',
    'Menu', 'Before meal', 'In range', 'Add note', 'Result', 'Mon', 'Jul', 'Body', 'L', 'H', '记忆',
]
CASE_WORDS = [
    'START', 'STOP', 'ON/OFF', 'MEMORY', 'SET', 'M', 'S', 'Blood Pressure Monitor', 'Automatic',
    'DIGITAL', 'Health', 'Care', 'WHO', 'Medical', 'PLUS', 'Comfort', 'HOME', 'Instant', 'BIOLINE',
    'OXIMETER', 'Fingertip', 'Gluco', 'Classic', 'SOLO', 'Intelligent', 'BASIC', '电子血压计', '开关',
]
SYSTOLIC_WORDS = ['SYS', 'SYS', 'SYS.', 'Systolic', 'SYSTOLIC', '高压']
DIASTOLIC_WORDS = ['DIA', 'DIA', 'DIA.', 'Diastolic', 'DIASTOLIC', '低压']
MESSAGES = [
    'HI', 'Hi', 'H1', 'Lo', 'L0', 'Err', 'Er#', 'Err#', 'E#', 'E#', 'E-#', 'E##', 'EE', 'E #',
    '---', '0-Ld', 'CAL', '0FF', 'P#', 'L', 'H', 'CtL', 'FULL', 'on', 'h#', '#L#',
]
