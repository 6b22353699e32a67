// A fitted piece has its back on z = 0 and faces -z. A loose piece stands on its origin.
#declare WorktopHeight = 0.9;
#declare Porcelain = <0.96, 0.95, 0.92>;
#declare Terracotta = <0.78, 0.45, 0.3>;
#declare CabinetPaint = <0.34, 0.43, 0.42>;
#declare KitchenOak = <0.74, 0.58, 0.41>;
#declare CastIron = <0.12, 0.12, 0.13>;

#macro BuildHandle(Length)
  union {
    cylinder { <-Length / 2, 0, -0.03>, <Length / 2, 0, -0.03>, 0.006 }
    #for (Side, -1, 1, 2) cylinder { 0, z * -0.03, 0.005 translate x * Side * Length * 0.4 } #end
    BuildMetalTexture(BrassColor)
  }
#end

// A framed door or drawer, from its lower left corner.
#macro BuildFront(FrontWidth, FrontHeight)
  difference {
    box { <0.004, 0.004, -0.02>, <FrontWidth - 0.004, FrontHeight - 0.004, 0> }
    box { <0.055, 0.055, -0.03>, <FrontWidth - 0.055, FrontHeight - 0.055, -0.008> }
    BuildPaintTexture(CabinetPaint)
  }
#end

#macro BuildCarcass(UnitWidth)
  union {
    box { <0, 0, -0.52>, <UnitWidth, 0.1, 0> }
    box { <0, 0.1, -0.58>, <UnitWidth, 0.87, -0.56> }
    BuildPaintTexture(CabinetPaint * 0.6)
  }
#end

#macro BuildBaseUnit(UnitWidth, FrontCount)
  #local RowHeight = 0.77 / FrontCount;
  union {
    BuildCarcass(UnitWidth)
    #for (Row, 1, FrontCount)
      object { BuildFront(UnitWidth, RowHeight) translate <0, 0.1 + (Row - 1) * RowHeight, -0.58> }
      object { BuildHandle(0.16) translate <UnitWidth / 2, 0.07 + Row * RowHeight, -0.6> }
    #end
  }
#end

#macro BuildCooker()
  union {
    BuildCarcass(0.7)
    object { Round_Box_Union(<0.005, 0.105, -0.61>, <0.695, 0.865, -0.55>, 0.008) BuildGlossTexture(Porcelain * 0.96, 0.04) }
    box { <0.1, 0.24, -0.613>, <0.6, 0.6, -0.6> BuildGlossTexture(CastIron, 0.08) }
    box { <0.005, 0.738, -0.611>, <0.695, 0.744, -0.6> BuildPaintTexture(CastIron) }
    object { BuildHandle(0.56) translate <0.35, 0.68, -0.615> }
    object { Round_Box_Union(<0.43, 0.4, -0.657>, <0.57, 0.692, -0.635>, 0.01) BuildClothTexture(<0.88, 0.8, 0.68>) }
    #for (Knob, 0, 4) cylinder { <0, 0.8, -0.6>, <0, 0.8, -0.635>, 0.018 translate x * (0.13 + Knob * 0.11) BuildMetalTexture(BrassColor) } #end
    union {
      box { <0.03, 0, -0.55>, <0.67, 0.008, -0.08> }
      #for (Burner, 0, 3) torus { 0.06, 0.012 translate <0.2 + mod(Burner, 2) * 0.3, 0.018, -0.2 - div(Burner, 2) * 0.22> } #end
      BuildPaintTexture(CastIron)
      translate y * WorktopHeight
    }
  }
#end

#macro BuildLarder()
  union {
    box { <0, 0, -0.6>, <1.2, 2.9, 0> }
    #for (Door, 0, 2)
      box { <0.004, 0.1, -0.62>, <0.396, 2.1, -0.6> translate x * Door * 0.4 }
      box { <0.004, 2.108, -0.62>, <0.396, 2.89, -0.6> translate x * Door * 0.4 }
      object { BuildHandle(0.4) rotate z * 90 translate <0.06 + Door * 0.4, 1.1, -0.62> }
    #end
    box { <0.004, 0, -0.603>, <1.2, 2.9, -0.6> BuildPaintTexture(KitchenOak * 0.4) }
    BuildWoodTexture(KitchenOak, <0.12, 4, 0.12>)
  }
#end

#macro BuildWorktop(Length, SinkX)
  difference {
    union {
      box { <0, WorktopHeight - 0.035, -0.63>, <Length, WorktopHeight, 0> }
      box { <SinkX - 0.3, 0.68, -0.54>, <SinkX + 0.3, 0.88, -0.13> }
    }
    box { <SinkX - 0.28, 0.7, -0.52>, <SinkX + 0.28, 1, -0.15> }
    BuildGlossTexture(Porcelain, 0.03)
  }
#end

#macro BuildTap()
  union {
    cylinder { 0, y * 0.07, 0.022 }
    cylinder { 0, y * 0.28, 0.011 }
    cylinder { y * 0.05, <0.08, 0.08, 0>, 0.006 }
    intersection { torus { 0.09, 0.011 rotate z * 90 } box { <-0.02, 0, -0.11>, <0.02, 0.11, 0.11> } translate <0, 0.28, -0.09> }
    cylinder { <0, 0.28, -0.18>, <0, 0.24, -0.18>, 0.011 }
    BuildMetalTexture(BrassColor)
  }
#end

#macro BuildHood()
  union {
    object { Round_Box_Union(<-0.38, 0.04, -0.48>, <0.38, 0.2, 0.1>, 0.01) }
    box { <-0.16, 0.1, -0.28>, <0.16, 1.3, 0> }
    box { <-0.39, 0, -0.49>, <0.39, 0.05, 0> BuildWoodTexture(KitchenOak, <3, 0.1, 0.1>) }
    BuildPaintTexture(Porcelain * 0.96)
  }
#end

// The origin is the left end of the top face.
#macro BuildShelf(Length)
  box { <0, -0.04, -0.25>, <Length, 0, 0> BuildWoodTexture(KitchenOak, <3, 0.1, 0.1>) }
#end

#macro BuildBowlStack(BowlCount, BowlRadius, GlazeColor)
  union {
    #for (Level, 0, BowlCount - 1)
      difference { sphere { 0, 1 } sphere { 0, 0.94 } box { <-1, 0, -1>, 1 } translate y * 0.96 scale BowlRadius * <1, 0.6, 1> translate y * Level * 0.022 }
    #end
    BuildGlossTexture(GlazeColor, 0.03)
  }
#end

#macro BuildLemonBowl()
  union {
    BuildBowlStack(1, 0.14, <0.25, 0.3, 0.33>)
    #for (Lemon, 0, 4) sphere { 0, 0.034 scale <1, 1, 1.3> translate <0.07, 0.085, 0> rotate y * Lemon * 72 } #end
    sphere { 0, 0.034 scale <1.3, 1, 1> translate y * 0.12 }
    BuildPaintTexture(<0.96, 0.8, 0.2>)
  }
#end

#macro BuildJar(JarHeight)
  union {
    object { Round_Cylinder_Union(0, y * JarHeight, 0.052, 0.01) BuildGlossTexture(Porcelain, 0.03) }
    cylinder { y * JarHeight, y * (JarHeight + 0.018), 0.05 BuildWoodTexture(KitchenOak, 0.2) }
  }
#end

#macro BuildJug()
  union {
    sphere { y * 0.08, 0.08 scale <1, 1.15, 1> }
    cone { y * 0.15, 0.035, y * 0.25, 0.045 }
    torus { 0.045, 0.008 rotate x * 90 translate <0.06, 0.17, 0> }
    BuildPaintTexture(<0.82, 0.75, 0.65>)
  }
#end

#macro BuildBoard(BoardRadius, WoodColor)
  union {
    cylinder { 0, z * 0.018, BoardRadius }
    object { Round_Box_Union(<-0.022, 0, 0>, <0.022, BoardRadius + 0.1, 0.018>, 0.008) }
    BuildWoodTexture(WoodColor, <0.08, 2, 0.08>)
    translate y * BoardRadius
    rotate x * 9
  }
#end

#macro BuildCasserole()
  union {
    object { Round_Cylinder_Union(0, y * 0.115, 0.12, 0.02) }
    sphere { 0, 0.124 scale <1, 0.22, 1> translate y * 0.115 }
    #for (Side, -1, 1, 2) torus { 0.03, 0.007 translate <Side * 0.125, 0.09, 0> } #end
    cylinder { y * 0.14, y * 0.162, 0.016 BuildMetalTexture(BrassColor) }
    BuildGlossTexture(<0.78, 0.33, 0.18>, 0.05)
  }
#end

#macro BuildUtensilPot()
  union {
    cylinder { 0, y * 0.15, 0.055 BuildGlossTexture(Porcelain, 0.03) }
    #for (Spoon, -1, 1)
      union {
        cylinder { y * 0.03, y * 0.26, 0.005 }
        sphere { 0, 1 scale <0.021, 0.036, 0.006> translate y * 0.28 }
        rotate z * Spoon * 12
        translate y * Spoon * 0.015
      }
    #end
    BuildWoodTexture(KitchenOak * 0.9, 0.2)
  }
#end

#macro BuildPedestalTable()
  union {
    object { Round_Cylinder_Union(y * 0.71, y * 0.74, 0.38, 0.012) BuildWoodTexture(KitchenOak, <3, 0.1, 0.1>) }
    cylinder { 0, y * 0.71, 0.028 }
    cone { 0, 0.21, y * 0.04, 0.028 }
    BuildPaintTexture(CastIron * 1.4)
  }
#end

// The chair faces -z.
#macro BuildDiningChair()
  union {
    object { Round_Cylinder_Union(y * 0.42, y * 0.445, 0.205, 0.01) }
    object { Round_Cylinder_Union(y * 0.44, y * 0.475, 0.19, 0.017) BuildClothTexture(<0.92, 0.88, 0.8>) }
    #for (Leg, 0, 3) cone { x * 0.24, 0.011, <0.16, 0.43, 0>, 0.018 rotate y * (45 + Leg * 90) } #end
    #for (Spindle, -3, 3) cylinder { <0, 0.44, 0.19>, <0, 0.74, 0.24>, 0.007 rotate y * Spindle * 24 } #end
    intersection { torus { 0.24, 0.016 } box { <-0.3, -0.02, 0.03>, <0.3, 0.02, 0.3> } scale <1, 1.5, 1> translate y * 0.75 }
    BuildWoodTexture(KitchenOak * 0.92, <0.1, 2, 0.1>)
  }
#end
