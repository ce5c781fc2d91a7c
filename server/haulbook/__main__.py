from haulbook.cli import cli

cli(prog_name="haulbook")
